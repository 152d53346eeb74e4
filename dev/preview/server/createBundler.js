import * as esbuild from 'esbuild';
import {PROJECT_DIRECTORY} from '../../support/paths';

const EXTENSIONS = ['.js', '.jsx', '.ts', '.tsx'];

function createFailureScript({message}) {
  const text = JSON.stringify(message);
  return `document.body.className = 'build-error';
    document.body.textContent = ${text};
    throw new Error(${text});`;
}

/** Bundles `entryPoint` for the browser: on each request, or once unless `shouldRebuild`. */
export function createBundler({entryPoint, shouldRebuild}) {
  let contextPromise = null;
  let script = null;

  async function buildScript() {
    contextPromise ??= esbuild.context({
      absWorkingDir: PROJECT_DIRECTORY,
      entryPoints: [entryPoint],
      bundle: true,
      write: false,
      logLevel: 'silent',
      jsx: 'automatic',
      alias: {'react-native': 'react-native-web'},
      resolveExtensions: [
        ...EXTENSIONS.map(extension => `.web${extension}`),
        ...EXTENSIONS,
        '.json',
      ],
      loader: {'.js': 'jsx', '.png': 'dataurl'},
      define: {
        __DEV__: 'true',
        global: 'globalThis',
        'process.env.NODE_ENV': '"development"',
      },
    });
    const {outputFiles} = await (await contextPromise).rebuild();
    return outputFiles[0].text;
  }

  return {
    async getScript() {
      try {
        script = shouldRebuild || !script ? await buildScript() : script;
        return script;
      } catch (error) {
        return createFailureScript(error);
      }
    },

    async dispose() {
      await (await contextPromise)?.dispose();
    },
  };
}
