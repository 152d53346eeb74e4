import {Notice} from '../../components/Notice';
import {useText} from '../../languages/useText';
import {LegalLinks} from './LegalLinks';

/** What stays free, and the texts that the stores require. */
export function PlanNotes() {
  const {t} = useText();
  return (
    <>
      <Notice
        tone="accent"
        title={t('subscription.alwaysFreeTitle')}
        message={t('subscription.alwaysFree')}
      />
      <LegalLinks />
    </>
  );
}
