import { useEffect, useMemo, useState } from 'react';
import { useOverlays } from '../../../hooks/useOverlays';
import { useServices } from '../../../hooks/useServices';
import { renderResumePdf } from '../../../resumes/renderResumePdf';

const RENDER_DELAY_MS = 120;

/**
 * Renders the resume after each change. Returns { pdf, status, retryRender, reportError }, where `pdf`
 * is the latest finished document and `status` is 'rendering', 'ready' or 'failed'.
 */
export function usePreviewPdf(resume, entries, letter) {
  const services = useServices();
  const { showError } = useOverlays();
  const [attemptNumber, setAttemptNumber] = useState(1);
  const request = useMemo(
    () => ({ resume, entries, letter, attemptNumber }),
    [resume, entries, letter, attemptNumber],
  );
  const [pdf, setPdf] = useState(null);
  const [failedRequest, setFailedRequest] = useState(null);

  useEffect(() => {
    let isCancelled = false;
    const renderPreview = async () => {
      const nextPdf = await renderResumePdf(services, request.resume, request.entries, {
        letter: request.letter,
        isCancelled: () => isCancelled,
      });
      if (!isCancelled) setPdf({ ...nextPdf, request });
      else if (nextPdf) await services.files.remove(nextPdf.uri);
    };
    const timer = setTimeout(
      () => renderPreview().catch(() => isCancelled || setFailedRequest(request)),
      RENDER_DELAY_MS,
    );
    return () => {
      isCancelled = true;
      clearTimeout(timer);
    };
  }, [services, request]);

  useEffect(
    () => () => {
      if (pdf) services.files.remove(pdf.uri).catch(showError);
    },
    [services, pdf, showError],
  );

  const settledStatus = pdf?.request === request ? 'ready' : 'rendering';
  return {
    pdf,
    status: failedRequest === request ? 'failed' : settledStatus,
    retryRender: () => setAttemptNumber(attemptNumber + 1),
    reportError: () => setFailedRequest(pdf.request),
  };
}
