import { inspect } from 'node:util';
import { Platform } from 'react-native';
import { captureReports } from '../support/app';
import { liveStory } from './story';

const DAYS_A_STORY = 125;
const FIRST_SEED = Number(process.env.FIRST_SEED ?? 0) + (Platform.OS === 'ios' ? 0 : 1e6);
const STORIES = Math.ceil(Number(process.env.SIMULATED_DAYS ?? 2000) / DAYS_A_STORY);

test(
  'one date has one quote, nothing repeats early, History and the count are true, and nothing is lost',
  async () => {
    captureReports();
    const faults = [];
    const excused = {};
    for (let seed = FIRST_SEED; seed < FIRST_SEED + STORIES; seed++) {
      await liveStory(seed, DAYS_A_STORY, (rule, excuse, details) => {
        if (excuse)
          (excused[`${excuse}: ${rule}`] ??= new Set()).add(`${seed} ${details.date ?? ''}`);
        else if (faults.at(-1)?.seed !== seed) faults.push({ rule, ...details });
      });
      jest.clearAllMocks();
    }
    if (process.env.SIMULATED_DAYS) {
      const counts = Object.entries(excused).map(([kind, dates]) => `${dates.size} ${kind}`);
      process.stdout.write(
        `${Platform.OS}, ${STORIES * DAYS_A_STORY} days\n${counts.join('\n')}\n`,
      );
    }
    expect(faults.map((fault) => inspect(fault, { depth: 3, breakLength: 160 }))).toEqual([]);
  },
  STORIES * 60_000,
);
