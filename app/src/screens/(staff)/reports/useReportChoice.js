import { PRESETS, spanAround, stepPeriod } from '@pos/domain/reportPresets';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { client } from '../../../stores';

function presetChoice(preset, today) {
  const { span, groupBy, lead = null, chain } = PRESETS[preset];
  return { preset, span, groupBy, lead, ...spanAround(span, today, today), ...(chain && { storeId: null }) };
}

/** What the report shows, and the ways to change it. The address may give a `storeId` and a `preset`. */
export function useReportChoice() {
  const { storeId = null, preset } = useLocalSearchParams();
  const today = client.records.businessDay();
  const [choice, setChoice] = useState(() => ({
    storeId,
    ...presetChoice(Object.hasOwn(PRESETS, preset) ? preset : 'monthly', today),
  }));
  const change = (fields) => setChoice((before) => ({ ...before, ...fields }));
  const later = (date, other) => (date > other ? date : other);
  const earlier = (date, other) => (date < other ? date : other);
  return {
    ...choice,
    isLatest: choice.to >= today,
    choosePreset: (name) => change(presetChoice(name, today)),
    chooseStore: (id) => change({ storeId: id }),
    chooseGrouping: (groupBy) => change({ groupBy, preset: null, lead: null }),
    chooseSpan: (span) => change({ span, ...(span && spanAround(span, choice.to, today)) }),
    chooseFrom: (from) => from && change({ from, to: later(from, choice.to) }),
    chooseTo: (to) => to && change({ to, from: earlier(to, choice.from) }),
    step: (by) => change(stepPeriod(choice, by, today)),
  };
}
