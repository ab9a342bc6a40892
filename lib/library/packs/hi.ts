export { default as authors } from '@/data/authors/hi.json';
export { default as strings } from '@/data/strings/hi.json';
export { default as translations } from '@/data/translations/hi.json';
