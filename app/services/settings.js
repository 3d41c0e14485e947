import * as v from 'valibot';
import { defineRecord } from './records';

export const settingsRecord = defineRecord({
  name: 'settings',
  title: 'settings',
  schema: v.object({
    isOnboarded: v.boolean(),
    theme: v.picklist(['system', 'light', 'dark']),
    units: v.picklist(['us', 'metric']),
    seenTips: v.array(v.string()),
    // Remembered, so that sample data stays marked while the server is out of reach.
    serverIsSample: v.boolean(),
  }),
  initial: {
    isOnboarded: false,
    theme: 'system',
    units: 'us',
    seenTips: [],
    serverIsSample: false,
  },
});
