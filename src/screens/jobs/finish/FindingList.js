import {Fragment} from 'react';
import {RowGroup} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {SectionTitle} from '../../../components/SectionTitle';
import {groupBy} from '../../../domain/groupBy';
import {FINDING_GROUPS} from '../../../domain/jobReview';
import {useText} from '../../../languages/useText';
import {POINT_ICONS} from '../water/waterText';
import {SEGMENT_ICONS} from '../workspace/segments';
import {describeFinding} from './describeFinding';

const GROUP_TONES = {
  photo: 'danger',
  timer: 'warning',
  failed: 'warning',
  invalid: 'danger',
  blank: 'neutral',
  note: 'neutral',
};
const DANGER_TYPES = ['low_oxygen', 'failed_chlorine', 'abnormal_water'];

export function FindingList({findings, onSelectSegment}) {
  const text = useText();
  const findingsByGroup = groupBy(findings, finding => finding.group);

  function renderFinding(finding) {
    const {group, type, segment, owner, field} = finding;
    return (
      <ListRow
        key={`${type}.${owner}.${field}`}
        icon={POINT_ICONS[owner] ?? SEGMENT_ICONS[segment]}
        tone={DANGER_TYPES.includes(type) ? 'danger' : GROUP_TONES[group]}
        onPress={() => onSelectSegment(segment, owner)}
        {...describeFinding(finding, text)}
      />
    );
  }

  return FINDING_GROUPS.filter(group => findingsByGroup.has(group)).map(
    group => (
      <Fragment key={group}>
        <SectionTitle>{text.t(`jobs.finish.group.${group}`)}</SectionTitle>
        <RowGroup>{findingsByGroup.get(group).map(renderFinding)}</RowGroup>
      </Fragment>
    ),
  );
}
