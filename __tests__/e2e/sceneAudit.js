import path from 'node:path';
import {FLOW_TIME} from '../../dev/flows/dueTankFlows';
import {loadModules} from '../../dev/support/loadModules';
import {NAMESPACES} from '../languages/translations';
import {measurePage} from './measurePage';

const SHARD_COUNT = 3;
const MIN_TARGET_SIZE = 48;
const DISPLAY = {language: 'ja', theme: 'light', width: 320};
const RAW_TRANSLATION = new RegExp(
  `{{|(?<![\\w.-])(${NAMESPACES.join('|')})\\.[a-zA-Z]`,
);

/** Every third screenshot scene from `shardIndex`, so that three test files share them. */
export function listScenes(shardIndex) {
  return loadModules(path.join(__dirname, '../../dev/screenshots/scenes'))
    .flatMap(({scenes}) => scenes)
    .filter((scene, index) => index % SHARD_COUNT === shardIndex);
}

function listControlFaults({role, label, width, height, isOverflowing}) {
  const name = `${role ?? 'control'} "${label}"`;
  return [
    !role && `${name} has no role`,
    !label && `${name} has no label`,
    Math.min(width, height) < MIN_TARGET_SIZE &&
      `${name} is ${width} × ${height}`,
    isOverflowing && `${name} overflows horizontally`,
  ];
}

function listTextFaults({text, isOverflowing}) {
  return [
    RAW_TRANSLATION.test(text) && `"${text}" has a raw key or placeholder`,
    isOverflowing && `"${text}" overflows horizontally`,
  ];
}

export async function listPageFaults(page) {
  const {controls, texts} = await page.evaluate(measurePage);
  return [
    texts.length === 0 && 'the page is blank',
    ...controls.flatMap(listControlFaults),
    ...texts.flatMap(listTextFaults),
  ].filter(Boolean);
}

/** Opens `scene` on the smallest screen. Resolves a description of each fault. */
export async function auditScene(session, scene) {
  await session.installApp({now: FLOW_TIME, ...scene.options, ...DISPLAY});
  await scene.openScene?.({...session, language: DISPLAY.language});
  await session.waitUntilIdle();
  return [...(await listPageFaults(session.page)), ...session.pageErrors];
}
