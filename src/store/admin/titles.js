import {
  createTitle,
  deleteTitle,
  getAdminTitle,
  getTitlePath,
  listAdminTitles,
  updateTitle,
} from '../../api/admin/titles';
import { listLoadedItems, omitEmptyFilters, useListQuery } from '../queries';
import { useClient } from '../StoreContext';
import { useFileUpload } from '../upload';
import {
  MAX_BOOK_BYTES,
  MAX_IMAGE_BYTES,
  validateFileSize,
} from './fileLimits';
import { useRowEditor } from './rowEditor';

const TITLE_RESOURCE = {
  scope: 'catalog',
  listLoadedRows: queryClient => listLoadedItems(queryClient, 'adminTitles'),
  getRow: getAdminTitle,
  createRow: createTitle,
  updateRow: updateTitle,
  deleteRow: deleteTitle,
};

export function useAdminTitles(filters) {
  const params = omitEmptyFilters(filters);
  return useListQuery({
    queryKey: ['adminTitles', params],
    fetchPage: (client, cursor) =>
      listAdminTitles(client, { ...params, cursor }),
    isSaved: !params.query,
  });
}

export function useTitleEditor(titleId) {
  const client = useClient();
  const uploadFile = useFileUpload();
  const { id, query, storeRow, updateRow, saveRow, deleteRow } = useRowEditor(
    TITLE_RESOURCE,
    titleId,
  );

  /** An upload needs a draft, which is deleted again if the upload fails. */
  async function uploadToNewDraft(upload) {
    await createTitle(client, { id });
    try {
      return await uploadFile(upload);
    } catch (error) {
      if (error.code !== 'offline') {
        await deleteRow();
      }
      throw error;
    }
  }

  async function uploadToTitle(route, maxBytes, options) {
    validateFileSize(options.file, maxBytes);
    const upload = { ...options, path: `${getTitlePath(id)}/${route}` };
    const sendUpload = query.data ? uploadFile : uploadToNewDraft;
    return storeRow(await sendUpload(upload));
  }

  return {
    query,
    saveTitle: saveRow,
    publishTitle: () => updateRow({ active: true }),
    deactivateTitle: () => updateRow({ active: false }),
    deleteDraft: deleteRow,
    uploadBook: options => uploadToTitle('file', MAX_BOOK_BYTES, options),
    uploadCover: options => uploadToTitle('cover', MAX_IMAGE_BYTES, options),
  };
}
