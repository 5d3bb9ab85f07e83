import {
  createEvent,
  deleteEvent,
  deleteEventImage,
  getAdminEvent,
  getEventPath,
  listAdminEvents,
  publishEvent,
  updateEvent,
} from '../../api/admin/events';
import { listLoadedItems, useListQuery } from '../queries';
import { useClient } from '../StoreContext';
import { useFileUpload } from '../upload';
import { MAX_IMAGE_BYTES, validateFileSize } from './fileLimits';
import { useRowEditor } from './rowEditor';

const EVENT_RESOURCE = {
  scope: 'events',
  listLoadedRows: queryClient => listLoadedItems(queryClient, 'adminEvents'),
  getRow: getAdminEvent,
  createRow: createEvent,
  updateRow: updateEvent,
  deleteRow: deleteEvent,
};

export function useAdminEvents() {
  return useListQuery({
    queryKey: ['adminEvents'],
    fetchPage: (client, cursor) => listAdminEvents(client, { cursor }),
  });
}

export function useEventEditor(eventId) {
  const client = useClient();
  const uploadFile = useFileUpload();
  const { id, query, storeRow, saveRow, deleteRow } = useRowEditor(
    EVENT_RESOURCE,
    eventId,
  );

  /** The event must have been saved. */
  async function uploadImage(options) {
    validateFileSize(options.file, MAX_IMAGE_BYTES);
    const path = `${getEventPath(id)}/image`;
    return storeRow(await uploadFile({ ...options, path }));
  }

  return {
    query,
    saveEvent: saveRow,
    publishEvent: async () => storeRow(await publishEvent(client, id)),
    deleteEvent: deleteRow,
    uploadImage,
    removeImage: async () => storeRow(await deleteEventImage(client, id)),
  };
}
