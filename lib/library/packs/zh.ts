export { default as authors } from '@/data/authors/zh.json';
export { default as strings } from '@/data/strings/zh.json';
export { default as translations } from '@/data/translations/zh.json';
