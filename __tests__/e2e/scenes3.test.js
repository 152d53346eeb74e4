import {auditScene, listScenes} from './sceneAudit';
import {setUpPreview} from './setUpPreview';

const session = setUpPreview();

test.each(listScenes(2))(
  '$name is accessible, translated and within the screen',
  async scene => {
    expect(await auditScene(session, scene)).toEqual([]);
  },
);
