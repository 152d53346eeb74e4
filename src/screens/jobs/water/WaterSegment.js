import {useRef, useState} from 'react';
import {View} from 'react-native';
import {RowGroup} from '../../../components/Card';
import {CheckRow} from '../../../components/CheckRow';
import {DoubleTapGuard} from '../../../components/DoubleTapGuard';
import {WATER_POINTS} from '../../../domain/enums';
import {findNextPoint} from '../../../domain/waterReadings';
import {useJobEntries} from '../../../hooks/useJobEntries';
import {useText} from '../../../languages/useText';
import {useListVisitReadingsQuery} from '../../../store/jobsApi';
import {SegmentBody} from '../workspace/SegmentBody';
import {PointEditor} from './PointEditor';
import {PointSummary} from './PointSummary';

// Keeps the verdict of the previous point in view above the open one.
const SCROLL_MARGIN = 96;

export function WaterSegment({job, findings, isReadOnly, initialOwner}) {
  const {t} = useText();
  const entries = useJobEntries(job.id);
  const {data: visitReadings = []} = useListVisitReadingsQuery(job.id, {
    skip: isReadOnly,
  });
  const {contaminationRisk} = job.property;
  const readings = job.waterReadings.map(reading => ({
    ...reading,
    contaminationRisk,
  }));
  const [openPoint, setOpenPoint] = useState(
    () =>
      [
        initialOwner,
        findings.find(({type}) => type === 'invalid_water')?.owner,
      ].find(owner => WATER_POINTS.includes(owner)) ?? findNextPoint(readings),
  );

  const scrollRef = useRef(null);
  const scrolledPointRef = useRef(null);

  function scrollToOpenPoint({nativeEvent: {layout}}) {
    if (scrolledPointRef.current !== openPoint) {
      scrolledPointRef.current = openPoint;
      scrollRef.current?.scrollTo({
        y: Math.max(layout.y - SCROLL_MARGIN, 0),
        animated: false,
      });
    }
  }

  return (
    <SegmentBody ref={scrollRef}>
      {readings.map(reading =>
        reading.point === openPoint && !isReadOnly ? (
          <View key={reading.point} onLayout={scrollToOpenPoint}>
            <DoubleTapGuard>
              <PointEditor
                job={job}
                reading={reading}
                visitReadings={visitReadings.filter(
                  ({point}) => point === reading.point,
                )}
                onFinish={() =>
                  setOpenPoint(findNextPoint(readings, reading.point))
                }
              />
            </DoubleTapGuard>
          </View>
        ) : (
          <PointSummary
            key={reading.point}
            reading={reading}
            onPress={isReadOnly ? undefined : () => setOpenPoint(reading.point)}
          />
        ),
      )}
      <RowGroup>
        <CheckRow
          title={t('jobs.water.risk')}
          subtitle={t('jobs.water.riskHint')}
          isChecked={contaminationRisk}
          disabled={isReadOnly}
          onChange={isChecked =>
            entries.setContaminationRisk({contaminationRisk: isChecked})
          }
        />
      </RowGroup>
    </SegmentBody>
  );
}
