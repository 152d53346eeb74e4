import {Card} from '../../../components/Card';
import {FactGrid} from '../../../components/FactGrid';
import {useText} from '../../../languages/useText';

/** `facts` and `wideFacts` map keys under `registers.fields` to values. A blank wide fact is left out. */
export function FactCard({facts = {}, wideFacts = {}}) {
  const {t} = useText();
  const toFacts = (values, isWide) =>
    Object.entries(values).map(([name, value]) => ({
      label: t(`registers.fields.${name}`),
      value,
      isWide,
    }));
  const shownFacts = [
    ...toFacts(facts, false),
    ...toFacts(wideFacts, true).filter(fact => fact.value),
  ];
  return shownFacts.length > 0 ? (
    <Card>
      <FactGrid facts={shownFacts} />
    </Card>
  ) : null;
}
