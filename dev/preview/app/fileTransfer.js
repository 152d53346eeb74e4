export function getFileUrl(path) {
  return `/file?path=${encodeURIComponent(path)}`;
}

export function downloadFile(path) {
  const link = document.createElement('a');
  link.href = getFileUrl(path);
  link.download = path.split('/').at(-1);
  link.click();
}

function chooseFiles(inputProperties) {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    hidden: true,
    ...inputProperties,
  });
  document.body.append(input);
  return new Promise(resolve => {
    input.addEventListener('change', () => resolve([...input.files]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  }).finally(() => input.remove());
}

async function uploadFile(file) {
  const url = `/uploads?name=${encodeURIComponent(file.name)}`;
  const response = await fetch(url, {method: 'POST', body: file});
  if (!response.ok) {
    throw new Error(await response.text());
  }
  return (await response.json()).path;
}

/** Opens the browser's file chooser and resolves the server paths of the chosen files. */
export async function chooseAndUploadFiles(inputProperties) {
  const files = await chooseFiles(inputProperties);
  return Promise.all(files.map(uploadFile));
}
