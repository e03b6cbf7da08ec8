const MAX_MULTIPART_BYTES = 5 * 1024 * 1024;

export const createErrorResponse = (status, reason, headers = {}) => ({
  status,
  headers,
  json: { error: { code: status, message: reason, errors: [{ domain: 'global', reason }] } },
});

function parseMultipart(contentType, body) {
  const [, boundary] = /^multipart\/related; boundary=(.+)$/.exec(contentType);
  const [, metadata, media] = `\r\n${body.toString('latin1')}`
    .split(`\r\n--${boundary}`)
    .map((part) => Buffer.from(part.slice(part.indexOf('\r\n\r\n') + 4), 'latin1'));
  return { metadata: JSON.parse(metadata.toString()), media };
}

/** Drive returns only the fields named in the `fields` parameter. */
function selectFields(json, fields) {
  return { json: JSON.parse(JSON.stringify(json, fields?.match(/\w+/g) ?? [])) };
}

/** The Drive v3 endpoints that the app calls, over one account's app data folder. */
export function createDriveApi(state) {
  const files = new Map();
  const changedIds = [];
  const uploadSessions = [];
  let tokenEpoch = 0;

  const describeFile = (id) => ({
    id,
    name: files.get(id).name,
    size: `${files.get(id).media.length}`,
  });
  const formatToken = (offset, suffix = '') => `${tokenEpoch}~${offset}~${suffix}`;

  function createFile(metadata, media) {
    if (metadata.parents?.[0] !== 'appDataFolder')
      return createErrorResponse(403, 'insufficientFilePermissions');
    if (state.isFull) return createErrorResponse(403, 'storageQuotaExceeded');
    const id = `file${changedIds.length}`;
    files.set(id, { name: metadata.name, media });
    changedIds.push(id);
    return { json: { id, name: metadata.name } };
  }

  function deleteFile(id) {
    files.delete(id);
    changedIds.push(id);
    return { status: 204 };
  }

  function listFiles(offset) {
    const ids = [...files.keys()].slice(offset, offset + state.pageSize);
    const hasMore = offset + state.pageSize < files.size;
    return {
      files: ids.map(describeFile),
      nextPageToken: hasMore ? formatToken(offset + state.pageSize) : undefined,
    };
  }

  function listChanges(offset, suffix) {
    // Drive may return an empty page before the end of the list.
    if (!suffix) return { changes: [], nextPageToken: formatToken(offset, 'next') };
    const end = Math.min(offset + state.pageSize, changedIds.length);
    const changes = changedIds
      .slice(offset, end)
      .map((fileId) =>
        files.has(fileId)
          ? { fileId, removed: false, file: describeFile(fileId) }
          : { fileId, removed: true },
      );
    return {
      changes,
      [end < changedIds.length ? 'nextPageToken' : 'newStartPageToken']: formatToken(end),
    };
  }

  function handleList(listPage, { spaces, fields, pageToken = formatToken(0) }) {
    if (spaces !== 'appDataFolder') return createErrorResponse(403, 'insufficientScopes');
    const [epoch, offset, suffix] = pageToken.split('~');
    if (Number(epoch) !== tokenEpoch) return createErrorResponse(400, 'invalid');
    return selectFields(listPage(Number(offset), suffix), fields);
  }

  function handleUpload({ url, headers, body }, { uploadType, upload_id: sessionIndex }) {
    if (sessionIndex) return createFile(uploadSessions[sessionIndex], body);
    if (uploadType === 'resumable') {
      uploadSessions.push(JSON.parse(body));
      return { headers: { Location: `${url}&upload_id=${uploadSessions.length - 1}` } };
    }
    if (body.length > MAX_MULTIPART_BYTES) return createErrorResponse(413, 'uploadTooLarge');
    const { metadata, media } = parseMultipart(headers['content-type'], body);
    return createFile(metadata, media);
  }

  function handleFile({ method, url }, { alt }) {
    const id = url.pathname.replace('/drive/v3/files/', '');
    if (!files.has(id)) return createErrorResponse(404, 'notFound');
    if (method === 'DELETE') return deleteFile(id);
    return alt === 'media' ? { body: files.get(id).media } : { json: describeFile(id) };
  }

  return {
    expireCursors: () => tokenEpoch++,
    countBlobs: () => files.size,
    // Drive promises no removal events when the user deletes an app's hidden data.
    wipeData: () => files.clear(),
    handleRequest(request) {
      const query = Object.fromEntries(request.url.searchParams);
      switch (request.url.pathname) {
        case '/drive/v3/about':
          return selectFields(
            { user: { permissionId: '0123', emailAddress: state.emailAddress } },
            query.fields,
          );
        case '/drive/v3/changes/startPageToken':
          return { json: { startPageToken: formatToken(changedIds.length) } };
        case '/drive/v3/changes':
          return handleList(listChanges, query);
        case '/drive/v3/files':
          return handleList(listFiles, query);
        case '/upload/drive/v3/files':
          return handleUpload(request, query);
        default:
          return handleFile(request, query);
      }
    },
  };
}
