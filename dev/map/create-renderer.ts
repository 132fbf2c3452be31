// The offline map needs a browser, so a development build on a phone uses Google's.
export { createGoogleMapRenderer as createDevMapRenderer } from '@/components/map/google/create-renderer';
