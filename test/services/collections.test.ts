import { RecordList } from '@dinkbook/mobile/src/services/store/RecordList';
import { ShardedMap } from '@dinkbook/mobile/src/services/store/ShardedMap';
import fc from 'fast-check';
import { expect, it } from 'vitest';

const IDS = ['a1', 'a2', 'b1', 'c1', 'c2'];

/** A sequence of change sets. Each maps an id to its new record, or to undefined for a removal. */
const changeSetsArbitrary = fc.array(
  fc
    .array(fc.record({ id: fc.constantFrom(...IDS), version: fc.nat(3) }))
    .map((records) => new Map(records.map((each) => [each.id, each.version ? each : undefined]))),
);

/** Returns the records by id after each change set. */
function computeExpectedStates(changeSets) {
  return changeSets.map((_, index) => {
    const latestRecords = new Map(changeSets.slice(0, index + 1).flatMap((each) => [...each]));
    return new Map([...latestRecords].filter(([, record]) => record));
  });
}

it('keeps every array that a RecordList has returned equal to a plain map of that moment', () => {
  const property = fc.property(changeSetsArbitrary, (changeSets) => {
    const list = new RecordList();
    const arrays = changeSets.map((changes) => {
      changes.forEach((record, id) => list.setRecord(id, record));
      return list.getRecords();
    });

    computeExpectedStates(changeSets).forEach((expected, index) => {
      expect(arrays[index]).toHaveLength(expected.size);
      expect(new Map(arrays[index].map((record) => [record.id, record]))).toEqual(expected);
    });
  });
  fc.assert(property, { seed: 1 });
});

it('keeps every version of a ShardedMap equal to a plain map of that moment', () => {
  const property = fc.property(changeSetsArbitrary, (changeSets) => {
    let map = new ShardedMap();
    const versions = changeSets.map((changes) => (map = map.withChanges(changes)));

    const describeMap = (each) => [new Map(each), each.size, IDS.map((id) => each.get(id))];
    expect(versions.map(describeMap)).toEqual(computeExpectedStates(changeSets).map(describeMap));
  });
  fc.assert(property, { seed: 1 });
});
