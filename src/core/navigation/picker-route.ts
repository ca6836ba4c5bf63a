import { router } from 'expo-router';
import { useEffect, useState } from 'react';

import { defineStore } from '../stores/define-store';
import { useStoreApi } from '../stores/use-store';
import { goBack, useGoBackIf } from './go-back';

interface PickerRequest<Input, Result> {
  readonly input: Input;
  readonly onResult: (result: Result) => void;
}

interface PickerRoute<Input, Result> {
  /** `onResult` is not called when the user leaves without choosing. */
  readonly useOpen: () => (
    input: Input,
    onResult: (result: Result) => void
  ) => void;
  /** For the picker's screen. A deep link has no request, and closes it. */
  readonly useRequest: () => {
    readonly input: Input;
    readonly submitResult: (result: Result) => void;
  } | null;
}

/** Declares a screen that another screen opens to get a value back. */
export function definePickerRoute<Input, Result>(
  path: string
): PickerRoute<Input, Result> {
  const requestStore = defineStore<{
    readonly request: PickerRequest<Input, Result> | null;
  }>({
    scope: 'device',
    initialState: { request: null },
  });

  return {
    useOpen() {
      const store = useStoreApi(requestStore);
      return (input, onResult) => {
        store.setState({ request: { input, onResult } });
        router.navigate(path);
      };
    },
    useRequest() {
      const store = useStoreApi(requestStore);
      const [request] = useState(store.getState().request);
      // A later deep link would otherwise reuse `request`.
      useEffect(() => store.setState({ request: null }), [store]);
      useGoBackIf(!request);
      return (
        request && {
          input: request.input,
          submitResult(result) {
            goBack();
            request.onResult(result);
          },
        }
      );
    },
  };
}
