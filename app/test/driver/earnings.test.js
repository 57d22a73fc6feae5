import { earningsAt, totalsByDay } from '../../src/utils/driving';

const week = {
  startsOn: '2027-02-08',
  total: 30000,
  trips: [
    { completedAt: '2027-02-14T22:30:00Z', finalFare: 5000 },
    // Half past midnight on Wednesday, in the Alps.
    { completedAt: '2027-02-09T23:30:00Z', finalFare: 22000 },
    { completedAt: '2027-02-09T22:30:00Z', finalFare: 3000 },
  ],
};

test('days and weeks are those of the Alps', () => {
  expect(totalsByDay(week)).toEqual([0, 3000, 22000, 0, 0, 0, 5000]);
  expect(earningsAt([week], '2027-02-10T12:00:00Z')).toMatchObject({ today: 22000, week: 30000 });
  expect(earningsAt([week], '2027-02-14T23:00:00Z')).toEqual({ today: 0, week: 0, tripsToday: [] });
});
