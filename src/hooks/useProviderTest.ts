import isDeepEqual from 'fast-deep-equal';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import type { ProviderInput } from '../types/ai';
import type { TestResult } from '../types/aiError';
import { useAsyncAction } from './useAsyncAction';
import type { ProviderFields } from './useProviderFields';
import { useServices } from './useServices';

/** Tests the provider form's values. `result` is null once they differ from those tested. */
export function useProviderTest({ input, validateFields }: ProviderFields) {
  const { provider } = useServices();
  const [lastTest, setLastTest] = useState<{ input: ProviderInput; result: TestResult }>();
  const clearResult = () => setLastTest(undefined);
  const action = useAsyncAction(async () => {
    Keyboard.dismiss();
    clearResult();
    if (validateFields()) setLastTest({ input, result: await provider.testProvider(input) });
  });
  const result = lastTest && isDeepEqual(lastTest.input, input) ? lastTest.result : null;
  return { ...action, result, clearResult };
}
