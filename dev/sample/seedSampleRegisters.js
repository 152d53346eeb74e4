import {shiftDays, shiftMonths} from '../../src/domain/dates';

/** Seeds the firm, its workers, equipment and chemicals. Resolves the ids that jobs need. */
export async function seedSampleRegisters(services, {today, getText, getName}) {
  const {createRecord} = services.registers;
  const getDate = dayCount => shiftDays(today, dayCount);

  await services.firm.saveFirm({
    name: getName('Sample Water Service', 'サンプル水道サービス株式会社'),
    address: getText('1-2-3 Sample, Sample City', 'サンプル市見本町1-2-3'),
    phone: '00-0000-0000',
  });
  await createRecord('registration', {
    number: '00-000',
    registeredOn: shiftMonths(getDate(30), -72),
    expiresOn: getDate(30),
  });

  async function createWorker(fields, trainingHours) {
    const workerId = await createRecord('worker', fields);
    for (const [index, hours] of trainingHours.entries()) {
      const topic =
        index === 0
          ? getText('Tank cleaning and hygiene', '貯水槽の清掃方法と衛生')
          : getText('Confined-space safety', '酸素欠乏危険作業の安全');
      await createRecord('training', {
        workerId,
        date: getDate(-60 - 70 * index),
        hours,
        topic,
      });
    }
    return workerId;
  }
  const supervisorId = await createWorker(
    {
      name: getName('Suzuki', '鈴木'),
      role: 'supervisor',
      certificateNo: '0000',
      certificateExpiry: getDate(420),
      lastStoolTestOn: getDate(-70),
    },
    [4, 3.5],
  );
  const workerIds = [
    await createWorker(
      {name: getName('Sato', '佐藤'), role: 'worker'},
      [3, 1.5],
    ),
    await createWorker({name: getName('Tanaka', '田中'), role: 'worker'}, [7]),
  ];

  const equipment = [
    [getName('High-pressure washer', '高圧洗浄機'), 'HW-1408', 365, -120],
    [getName('Ventilation fan', '換気ファン'), 'VF-2231', 180, -95],
    [
      getName('Residual chlorine meter', '残留塩素測定器'),
      'CL-0917',
      365,
      -290,
    ],
  ];
  for (const [name, serial, cycleDays, dayCount] of equipment) {
    const equipmentId = await createRecord('equipment', {
      name,
      serial,
      cycleDays,
    });
    await createRecord('inspection', {
      equipmentId,
      date: getDate(dayCount),
      result: getText('No faults', '異常なし'),
    });
  }

  await createRecord('chemical', {
    name: getName('DPD reagent', 'DPD試薬'),
    kind: 'reagent',
    lot: '2506',
    expiresOn: getDate(12),
  });
  const chemicalId = await createRecord('chemical', {
    name: getName('Sodium hypochlorite 12%', '次亜塩素酸ナトリウム12%'),
    kind: 'disinfectant',
    lot: '2611',
    expiresOn: getDate(140),
  });
  return {supervisorId, workerIds, chemicalId};
}
