// Updates the preview while the editor types, and asks before unsaved text is discarded.
const DEBOUNCE_MS = 200;

const form = document.getElementById('article-form');
let isUnsaved = form.hasAttribute('data-unsaved');
let debounceTimer;
let latestRequest;

async function updatePreview() {
  const request = fetch(form.dataset.previewUrl, { method: 'POST', body: new FormData(form) });
  latestRequest = request;
  const html = await request
    .then(response => (response.ok ? response.text() : null))
    .catch(() => null);
  if (request !== latestRequest) {
    return;
  }
  document.getElementById('preview-error').hidden = html !== null;
  if (html !== null) {
    // The server's renderer has escaped the editor's text.
    document.getElementById('preview-body').innerHTML = html;
  }
}

form.addEventListener('input', () => {
  isUnsaved = true;
  document.getElementById('preview-title').textContent = form.elements.title.value;
  clearTimeout(debounceTimer);
  debounceTimer = setTimeout(updatePreview, DEBOUNCE_MS);
});

form.addEventListener('submit', () => {
  isUnsaved = false;
});

window.addEventListener('beforeunload', event => {
  if (isUnsaved) {
    event.preventDefault();
  }
});
