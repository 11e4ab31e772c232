import { useEffect, useRef, useState } from 'react';

import { ImportError } from '../../importers/errors';
import { getImportErrorText } from '../../importers/messages';
import { planImport, type ImportPlan } from '../../importers/plan';
import { createInitialReport, runImport, type ImportReport } from '../../importers/runImport';
import { scanFiles, type Scan } from '../../importers/scan';
import { ExtensionError } from '../../errors';
import { sendMessage } from '../../messages';
import { readLibrary, type Library } from '../../storage/library';
import { getErrorText } from '../../ui/errorText';

/** Files that have been read once, with the plan for sending them. */
export interface PreparedImport {
  files: File[];
  scan: Scan;
  plan: ImportPlan;
}

export interface ImportResult {
  prepared: PreparedImport;
  report: ImportReport;
  outcome: 'finished' | 'cancelled' | 'interrupted';
  errorText: string | null;
}

type ImportState =
  | { step: 'choosing'; failure: { fileNames: string; text: string } | null }
  | { step: 'scanning'; files: File[]; fraction: number }
  | { step: 'reviewing'; prepared: PreparedImport }
  | { step: 'importing'; prepared: PreparedImport; report: ImportReport; isCancelling: boolean }
  | ({ step: 'ended' } & ImportResult);

interface ImportControls {
  state: ImportState;
  chooseFiles: (files: File[]) => Promise<void>;
  startImport: (prepared: PreparedImport, contextId: string | null) => Promise<void>;
  cancel: () => void;
  reset: () => void;
}

const INITIAL_STATE: ImportState = { step: 'choosing', failure: null };

export function formatFileNames(files: File[]): string {
  const [first, ...others] = files.map(({ name }) => name);
  return others.length === 0 ? (first ?? '') : `${first} and ${others.length} more`;
}

function getFailureText(error: unknown): string {
  return error instanceof ImportError ? getImportErrorText(error) : getErrorText(error);
}

/** Syncs first, so that the plan sees the account's current items, capacity and settings. */
async function loadLibrary(): Promise<Library> {
  await sendMessage('syncNow');
  const library = await readLibrary();
  if (!library) throw new ExtensionError('not_paired', 'The browser is not paired.');
  return library;
}

function useUnloadWarning(isEnabled: boolean): void {
  useEffect(() => {
    if (!isEnabled) return;
    const preventUnload = (event: BeforeUnloadEvent): void => event.preventDefault();
    window.addEventListener('beforeunload', preventUnload);
    return () => window.removeEventListener('beforeunload', preventUnload);
  }, [isEnabled]);
}

export function useImport(): ImportControls {
  const [state, setState] = useState<ImportState>(INITIAL_STATE);
  const abortController = useRef(new AbortController());
  useUnloadWarning(state.step === 'importing');

  function createSignal(): AbortSignal {
    abortController.current = new AbortController();
    return abortController.current.signal;
  }

  async function chooseFiles(files: File[]): Promise<void> {
    const signal = createSignal();
    setState({ step: 'scanning', files, fraction: 0 });
    try {
      const onProgress = (fraction: number): void => {
        if (!signal.aborted) setState({ step: 'scanning', files, fraction });
      };
      const [scan, library] = await Promise.all([
        scanFiles(files, { canTitleFromPrompt: true, signal, onProgress }),
        loadLibrary(),
      ]);
      if (!signal.aborted)
        setState({ step: 'reviewing', prepared: { files, scan, plan: planImport(scan, library) } });
    } catch (error) {
      if (signal.aborted) return;
      abortController.current.abort();
      setState({
        step: 'choosing',
        failure: { fileNames: formatFileNames(files), text: getFailureText(error) },
      });
    }
  }

  async function startImport(prepared: PreparedImport, contextId: string | null): Promise<void> {
    const signal = createSignal();
    let report = createInitialReport(prepared.plan);
    setState({ step: 'importing', prepared, report, isCancelling: false });
    try {
      const { account } = await loadLibrary();
      for await (report of runImport(prepared.files, {
        plan: prepared.plan,
        contextId,
        signal,
        canTitleFromPrompt: account.chatFullTextSync,
        sendItems: (items) => sendMessage('importItems', { items }),
      })) {
        setState({ step: 'importing', prepared, report, isCancelling: signal.aborted });
      }
      setState({ step: 'ended', prepared, report, outcome: 'finished', errorText: null });
    } catch (error) {
      const errorText = signal.aborted ? null : getFailureText(error);
      setState({
        step: 'ended',
        prepared,
        report,
        outcome: signal.aborted ? 'cancelled' : 'interrupted',
        errorText,
      });
    }
    // Brings the new items into the popup. The result above does not depend on it.
    await sendMessage('syncNow').catch(() => undefined);
  }

  /** A batch that is on its way is awaited, so that the final counts are exact. */
  function cancel(): void {
    abortController.current.abort();
    setState((current) =>
      current.step === 'importing' ? { ...current, isCancelling: true } : INITIAL_STATE,
    );
  }

  return { state, chooseFiles, startImport, cancel, reset: () => setState(INITIAL_STATE) };
}
