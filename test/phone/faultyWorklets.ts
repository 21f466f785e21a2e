import { useState } from 'react';
import { useDerivedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const getOrdinaryValue = () => 1;

export function callLaterWorklet() {
  'worklet';
  return getLaterValue();
}

function getLaterValue() {
  'worklet';
  return Math.max(1, 2);
}

export function useFaultyValue(onChange: () => void) {
  const [, setCount] = useState(0);
  return useDerivedValue(() => {
    onChange();
    scheduleOnRN(() => 1);
    setCount(getOrdinaryValue());
  });
}
