export { default as authors } from '@/data/authors/vi.json';
export { default as strings } from '@/data/strings/vi.json';
export { default as translations } from '@/data/translations/vi.json';
