const API_PORT = Number(process.env.E2E_BASE_PORT ?? 8100);

/** The stand-in model and mail servers take the two ports after the API's. */
export const ports = { api: API_PORT, model: API_PORT + 1, preview: API_PORT + 3 };

export const API_URL = `http://127.0.0.1:${ports.api}`;
export const MODEL_URL = `http://127.0.0.1:${ports.model}`;
export const PREVIEW_URL = `http://127.0.0.1:${ports.preview}`;
