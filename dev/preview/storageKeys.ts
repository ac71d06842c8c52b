export const TOKEN_STORAGE_KEY = 'dropline.preview.tokens';
