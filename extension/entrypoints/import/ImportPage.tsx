import { useEffect, useState, type ReactElement } from 'react';

import type { Library } from '../../storage/library';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { useLibrary } from '../../ui/useLibrary';
import { Wordmark } from '../../ui/Wordmark';
import { ExportGuide } from './ExportGuide';
import { FileChooser } from './FileChooser';
import { ProgressCard } from './ProgressCard';
import { ResultCard } from './ResultCard';
import { ReviewCard } from './ReviewCard';
import { useImport } from './useImport';

interface ImportStepsProps {
  library: Library;
}

/** A file dropped on the page would otherwise replace it, and end a running import. */
function usePreventedFileNavigation(): void {
  useEffect(() => {
    const preventDefault = (event: DragEvent): void => event.preventDefault();
    window.addEventListener('dragover', preventDefault);
    window.addEventListener('drop', preventDefault);
    return () => {
      window.removeEventListener('dragover', preventDefault);
      window.removeEventListener('drop', preventDefault);
    };
  }, []);
}

function ImportSteps({ library }: ImportStepsProps): ReactElement {
  const { state, chooseFiles, startImport, cancel, reset } = useImport();
  const [contextId, setContextId] = useState<string | null>(null);

  switch (state.step) {
    case 'choosing':
      return (
        <>
          <FileChooser failure={state.failure} onChoose={chooseFiles} />
          <ExportGuide />
        </>
      );
    case 'scanning':
      return (
        <ProgressCard
          files={state.files}
          label="Reading the file"
          detail="Nothing is saved until you confirm."
          fraction={state.fraction}
          onCancel={cancel}
        />
      );
    case 'reviewing':
      return (
        <ReviewCard
          prepared={state.prepared}
          library={library}
          contextId={contextId}
          onContextChange={setContextId}
          onConfirm={() => startImport(state.prepared, contextId)}
          onReset={reset}
        />
      );
    case 'importing': {
      const totalCount = state.prepared.plan.selectedItems.size;
      const sentCount = totalCount - state.report.remainingCount;
      return (
        <ProgressCard
          files={state.prepared.files}
          scan={state.prepared.scan}
          label="Importing"
          detail={`${sentCount.toLocaleString('en-US')} of ${totalCount.toLocaleString('en-US')} done. Keep this tab open.`}
          fraction={sentCount / totalCount}
          isCancelling={state.isCancelling}
          onCancel={cancel}
        />
      );
    }
    case 'ended':
      return (
        <ResultCard
          result={state}
          onContinue={() => chooseFiles(state.prepared.files)}
          onReset={reset}
        />
      );
  }
}

function PageContent(): ReactElement | null {
  const { data: library, isPending, isError, refetch } = useLibrary();
  if (isPending) return null;
  if (library && !library.isRevoked) return <ImportSteps library={library} />;
  return (
    <section className="card">
      {isError ? (
        <EmptyState
          icon="alert-circle-outline"
          title="Carrel could not open its storage"
          description="Nothing was lost. Try again, or restart the browser."
        >
          <Button variant="outline" onClick={() => refetch()}>
            Try again
          </Button>
        </EmptyState>
      ) : (
        <EmptyState
          icon="link-outline"
          title="Connect this browser first"
          description="Open Carrel from the browser’s toolbar, and enter the code from Settings in the app. This page then continues by itself."
        />
      )}
    </section>
  );
}

export function ImportPage(): ReactElement {
  usePreventedFileNavigation();
  return (
    <main className="import-page">
      <Wordmark />
      <header>
        <h1>Import your history</h1>
        <p className="secondary-text">
          Bring in past chats, bookmarks and tabs with their original dates. Files are read in this
          browser, and only the items you import leave it.
        </p>
      </header>
      <div className="import-steps" aria-live="polite">
        <PageContent />
      </div>
    </main>
  );
}
