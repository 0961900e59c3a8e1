import { useCallback } from 'react';
import type { Contents } from '@/domain/summary/contents';
import type { Scope } from '@/domain/summary/scope';
import { isEmpty, computeSummaryInBatches } from '@/domain/summary/summary';
import type { Now } from '@/domain/time/wallClock';
import type { Documents, PrintableDocument } from '@/ports/documents';
import { photoFigure, reportOf } from '@/report/document/report';
import { loadPainter } from '@/report/graph/painter';
import { useFormats, usePorts } from '../common/device';
import { useDiary } from '../common/diary';
import { useAsync } from '../common/useAsync';
import { useSelection } from './useSelection';

/** A phone holds the whole document in memory, several times over, while it prints. */
const MOST_PHOTOS = 30;

type Report =
  | { document: PrintableDocument; documents: Documents }
  | { refusal: { title: string; message: string } };

const NOTHING: Report = {
  refusal: {
    title: 'Nothing to export',
    message: 'The chosen sections hold nothing for these dates.',
  },
};
const TOO_MANY_PHOTOS: Report = {
  refusal: {
    title: 'Too many photos',
    message: `One PDF holds up to ${MOST_PHOTOS} photos. Choose fewer days, or leave the photos out.`,
  },
};

/** The document for exactly these choices. Undefined while it is being made. */
export function useReport(scope: Scope, contents: Contents, now: Now): Report | undefined {
  const diary = useDiary();
  const ports = usePorts();
  const formats = useFormats();
  const selection = useSelection(scope, contents, now);
  const withPhotos = contents.photos;

  return useAsync(
    useCallback(
      async (pause) => {
        const [paint, documents] = await Promise.all([loadPainter(), ports.documents()]);
        if (!selection) return undefined;
        const summary = await computeSummaryInBatches(selection, now, pause);
        const linked = diary.snapshot.records.medications.flatMap((each) => each.prescriptionIds);
        const scans = withPhotos
          ? (await diary.history('prescriptions', summary.range)).entries.filter(({ id }) =>
              linked.includes(id),
            )
          : [];
        if (scans.length > MOST_PHOTOS) return TOO_MANY_PHOTOS;
        if (isEmpty(summary) && scans.length === 0) return NOTHING;

        const photos = [];
        for (const prescription of scans) {
          photos.push(
            photoFigure({ prescription, jpeg: await diary.photo(prescription.id) }, formats),
          );
          await pause();
        }
        await pause();
        return { document: await reportOf(summary, photos, formats, paint, pause), documents };
      },
      [selection, now, withPhotos, diary, ports, formats],
    ),
  );
}
