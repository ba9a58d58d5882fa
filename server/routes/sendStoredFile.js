/** Streams the file `storageKey` with Range support. The caller sets Content-Type. */
export function sendStoredFile(response, storage, storageKey) {
  return new Promise((resolve, reject) => {
    response.sendFile(storageKey, { root: storage.fileDirectory }, (error) => {
      if (!error || error.code === 'ECONNABORTED' || error.syscall === 'write') resolve();
      else if (error.status === 412 || error.status === 416) resolve(response.status(error.status).end());
      else reject(error);
    });
  });
}
