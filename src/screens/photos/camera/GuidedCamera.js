import {useIsFocused, useNavigation} from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import {useEffect, useEffectEvent, useState} from 'react';
import {findReferencePhoto} from '../../../domain/steps';
import {useText} from '../../../languages/useText';
import {StepPicker} from '../StepPicker';
import {ToolButton} from '../ToolButton';
import {CameraLayout} from './CameraLayout';
import {LastPhotoButton} from './LastPhotoButton';
import {LastShotBar} from './LastShotBar';
import {StepHeader} from './StepHeader';
import {useCamera} from './useCamera';
import {useGuidedSteps} from './useGuidedSteps';
import {useStepLibrary} from './useStepLibrary';

/** One tap a photo, through every missing step, then back to the workspace. */
export function GuidedCamera({job}) {
  const {t} = useText();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const guide = useGuidedSteps(job);
  const {step, nextStep, lastShot, selectStep} = guide;
  const camera = useCamera(step);
  const {importPhotos, isPicking} = useStepLibrary(job.id, step);
  const [isChoosingStep, setIsChoosingStep] = useState(false);

  function openWorkspace() {
    const segment = guide.hasGaps ? 'steps' : 'chemicals';
    navigation.popTo('JobWorkspace', {jobId: job.id, segment});
  }

  const finishGuide = useEffectEvent(openWorkspace);
  useEffect(() => {
    if (guide.isFinished && isFocused) {
      finishGuide();
    }
  }, [guide.isFinished, isFocused]);

  async function addLibraryPhotos() {
    const ids = await importPhotos();
    if (ids.length > 0) {
      selectStep(guide.stepAfterShot);
    }
    if (ids.length === 1) {
      navigation.navigate('PhotoEditor', {
        owner: {type: 'step', id: ids[0], jobId: job.id},
      });
    }
  }

  const isDone = !nextStep && !guide.isStepMissing;
  const advanceLabel = t(
    guide.isStepMissing ? 'photos.camera.skip' : 'photos.camera.next',
  );
  const advanceButton = (
    <ToolButton
      icon={isDone ? Check : SkipForward}
      label={isDone ? t('photos.camera.finish') : advanceLabel}
      onPress={nextStep ? () => selectStep(nextStep) : openWorkspace}
    />
  );

  return (
    <>
      <CameraLayout
        job={job}
        camera={camera}
        header={
          <StepHeader
            job={job}
            step={step}
            camera={camera}
            onTitlePress={() => setIsChoosingStep(true)}
          />
        }
        overlayPhoto={findReferencePhoto(job.photos, step)}
        leading={<LastPhotoButton job={job} step={lastShot?.step ?? step} />}
        trailing={advanceButton}
        isPicking={isPicking}
        onLibraryPress={addLibraryPhotos}
        onShutterPress={() => guide.takeShot(camera.capturePhoto)}>
        {lastShot && (
          <LastShotBar
            shot={lastShot}
            onRepeat={
              lastShot.step === step ? null : () => selectStep(lastShot.step)
            }
            onUndo={guide.undoShot}
          />
        )}
      </CameraLayout>
      {isChoosingStep && (
        <StepPicker
          title={t('photos.camera.chooseStep')}
          photos={guide.photos}
          selectedStep={step}
          onSelect={selectStep}
          onClose={() => setIsChoosingStep(false)}
        />
      )}
    </>
  );
}
