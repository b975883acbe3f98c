let lastExport;

export const clearExports = async () => URL.revokeObjectURL(lastExport);

export const exportFile = async ({ name, mimeType, text }) => {
  await clearExports();
  lastExport = URL.createObjectURL(new Blob([text], { type: mimeType }));
  Object.assign(document.createElement('a'), {
    href: lastExport,
    download: name,
  }).click();
};

export const chooseFile = async checkSize => {
  const file = await new Promise(resolve => {
    Object.assign(document.createElement('input'), {
      type: 'file',
      onchange: event => resolve(event.target.files[0] ?? null),
      oncancel: () => resolve(null),
    }).click();
  });
  checkSize(file?.size);
  return file && file.text();
};
