import { useEffect, useRef, useState, type ReactElement } from 'react';

import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';

interface FileChooserProps {
  failure: { fileNames: string; text: string } | null;
  onChoose: (files: File[]) => void;
}

export function FileChooser({ failure, onChoose }: FileChooserProps): ReactElement {
  const input = useRef<HTMLInputElement>(null);
  const [isDragging, setIsDragging] = useState(false);

  // The whole page takes a drop. It takes pasted text too, since OneTab shows its list in a text box.
  useEffect(() => {
    const listeners = new AbortController();
    const options = { signal: listeners.signal };
    function chooseTransfer(transfer: DataTransfer | null): void {
      setIsDragging(false);
      const text = transfer?.getData('text/plain');
      if (transfer?.files.length) onChoose([...transfer.files]);
      else if (text) onChoose([new File([text], 'Pasted text')]);
    }
    window.addEventListener('dragover', () => setIsDragging(true), options);
    window.addEventListener(
      'dragleave',
      (event) => setIsDragging(event.relatedTarget !== null),
      options,
    );
    window.addEventListener('drop', (event) => chooseTransfer(event.dataTransfer), options);
    window.addEventListener('paste', (event) => chooseTransfer(event.clipboardData), options);
    return () => listeners.abort();
  }, [onChoose]);

  return (
    <section className="import-stack">
      {failure && (
        <Banner tone="error">
          <strong dir="auto">{failure.fileNames}</strong>
          {failure.text}
        </Banner>
      )}
      <div className="drop-zone" data-dragging={isDragging}>
        <EmptyState
          icon="document-attach-outline"
          title="Drop an export here"
          description="ZIP, JSON, HTML or text, up to 4 GB. No need to unzip it."
        >
          <Button variant="accent" onClick={() => input.current?.click()}>
            Choose a file
          </Button>
        </EmptyState>
        <input
          ref={input}
          type="file"
          multiple
          hidden
          aria-label="Export file"
          onChange={({ target }) => target.files?.length && onChoose([...target.files])}
        />
      </div>
    </section>
  );
}
