import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Header} from '../../components/Header';
import {Screen, ScrollBody} from '../../components/Screen';
import {useText} from '../../languages/useText';

export function LegalScreen({route}) {
  const {t} = useText();
  const {title, sections} = t(`legal.${route.params.document}`, {
    returnObjects: true,
  });
  return (
    <Screen header={<Header title={title} />}>
      <ScrollBody>
        {Object.values(sections).map(({heading, text}) => (
          <Card key={heading}>
            <AppText role="heading" variant="label">
              {heading}
            </AppText>
            <AppText color="textMuted" selectable>
              {text}
            </AppText>
          </Card>
        ))}
      </ScrollBody>
    </Screen>
  );
}
