import { getOverview, getUsageReport } from '../../api/admin/reports';
import { useRowQuery } from '../queries';
import { useAccount } from '../StoreContext';

function getUtcOffsetMinutes() {
  return -new Date().getTimezoneOffset();
}

// Excel needs the byte order mark, which decoding the response may have removed.
function ensureByteOrderMark(text) {
  return text.replace(/^\uFEFF?/, '\uFEFF');
}

export function useOverview() {
  return useRowQuery({
    queryKey: ['adminOverview'],
    fetchRow: client =>
      getOverview(client, { utcOffsetMinutes: getUtcOffsetMinutes() }),
  });
}

export function useReportActions() {
  const { client, services } = useAccount();

  /** `month` is YYYY-MM. Resolves to false if the user cancels the save dialog. */
  async function saveUsageReport(month) {
    const text = await getUsageReport(client, {
      month,
      utcOffsetMinutes: getUtcOffsetMinutes(),
    });
    return services.documents.saveTextFile({
      fileName: `usage-${month}.csv`,
      mimeType: 'text/csv',
      text: ensureByteOrderMark(text),
    });
  }

  return { saveUsageReport };
}
