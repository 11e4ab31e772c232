import type { ReactElement } from 'react';

import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { FileSummary, formatItemCount } from './FileSummary';
import { ImportCounts } from './ImportCounts';
import type { ImportResult } from './useImport';

const TITLES = {
  finished: 'Import finished',
  cancelled: 'Import cancelled',
  interrupted: 'Import interrupted',
};

interface ResultCardProps {
  result: ImportResult;
  onContinue: () => void;
  onReset: () => void;
}

export function ResultCard({ result, onContinue, onReset }: ResultCardProps): ReactElement {
  const { prepared, report, outcome, errorText } = result;
  const remainingText = `Not imported yet: ${formatItemCount(report.remainingCount, prepared.scan.items)}. Continuing adds nothing twice.`;
  return (
    <section className="card import-card">
      <FileSummary files={prepared.files} scan={prepared.scan} />
      <h2>{TITLES[outcome]}</h2>
      {outcome === 'finished' && report.importedCount > 0 && (
        <Banner tone="success">Open Carrel to read, search and ask about what you imported.</Banner>
      )}
      {outcome === 'cancelled' && <Banner>{remainingText}</Banner>}
      {outcome === 'interrupted' && (
        <Banner tone="error">
          {errorText} {remainingText}
        </Banner>
      )}
      <ImportCounts
        label="Imported"
        count={report.importedCount}
        unchangedCount={report.unchangedCount}
        skipped={report.skipped}
      />
      <div className="import-actions">
        {outcome !== 'finished' && (
          <Button variant="accent" onClick={onContinue}>
            Continue
          </Button>
        )}
        <Button variant="outline" onClick={onReset}>
          Import another file
        </Button>
      </div>
    </section>
  );
}
