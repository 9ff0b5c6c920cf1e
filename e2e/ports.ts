// These differ from the ports of `npm run dev`, so that both can run at once.
export const PREVIEW_PORT = '8181';
export const API_PORT = process.env.PREVIEW_URL ? '8000' : '8100';
