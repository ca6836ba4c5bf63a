import { defineStore } from '@/core/stores/define-store';

interface SelectionState {
  /** Identifies the form that awaits a library selection, if it has a key. */
  readonly formKey: string | null;
}

/** Persisted, because Android can kill the process while the picker is open. */
export const selectionStore = defineStore<SelectionState>({
  scope: 'account',
  initialState: { formKey: null },
  persistence: { name: 'photo-selection', version: 1 },
});
