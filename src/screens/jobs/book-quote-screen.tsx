import IconCalendar from '@tabler/icons-react-native/IconCalendar';
import { type ReactElement, useState } from 'react';

import { BookingSummaryCard } from '@/components/jobs/booking-summary-card';
import { JobDetailsCard } from '@/components/jobs/job-details-card';
import { OverlapNotice } from '@/components/jobs/overlap-notice';
import { StartTimeFields } from '@/components/jobs/start-time-fields';
import { EditorLayout } from '@/components/layouts/editor-layout';
import { QueryScreen } from '@/components/layouts/query-content';
import { SectionCard } from '@/components/ui/section-card';
import { createTimeRange } from '@/domain/job-time';
import { type QuoteBookingDefaults, useBookQuote, useQuoteBookingDefaultsQuery } from '@/hooks/use-booking';
import { useJobDetailsForm } from '@/hooks/use-job-details-form';
import type { RootScreenProps } from '@/navigation/route-types';

const TITLE = 'Book job';

function BookQuoteForm({ quote, suggestedStartAt }: QuoteBookingDefaults): ReactElement {
  const bookQuote = useBookQuote();
  const [startAt, setStartAt] = useState(suggestedStartAt);
  const form = useJobDetailsForm({
    address: quote.customer.address,
    durationMinutes: quote.durationMinutes,
    notes: '',
  });
  const range = createTimeRange(startAt, form.durationMinutes);

  return (
    <EditorLayout
      title={TITLE}
      isDirty={form.formState.isDirty || startAt !== suggestedStartAt}
      submitLabel="Book"
      onSubmit={form.handleSubmit((details) => bookQuote({ ...details, quoteId: quote.id, startAt }))}
    >
      <BookingSummaryCard order={quote} />
      <SectionCard icon={IconCalendar} title="When">
        <StartTimeFields range={range} onChange={setStartAt} />
        <OverlapNotice range={range} jobId={quote.jobId ?? undefined} />
      </SectionCard>
      <JobDetailsCard control={form.control} />
    </EditorLayout>
  );
}

export function BookQuoteScreen({ route }: RootScreenProps<'BookQuote'>): ReactElement {
  return (
    <QueryScreen title={TITLE} query={useQuoteBookingDefaultsQuery(route.params.quoteId)}>
      {(defaults) => <BookQuoteForm {...defaults} />}
    </QueryScreen>
  );
}
