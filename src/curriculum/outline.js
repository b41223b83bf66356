// The small part of the curriculum that loads at startup: titles, order and photographs.
import outline from './generated/outline.json';
import photoLoaders from './generated/photoLoaders';

const indexById = (items) => new Map(items.map((item) => [item.id, item]));

export const MODULES = outline.modules;
export const LESSONS = outline.lessons;
export const PHOTOS = outline.photos;

const modulesById = indexById(MODULES);
const lessonsById = indexById(LESSONS);
const photosById = indexById(PHOTOS);

// Each lookup returns undefined for an unknown id.
export const getModule = (moduleId) => modulesById.get(moduleId);
export const getLesson = (lessonId) => lessonsById.get(lessonId);
export const getPhoto = (photoId) => photosById.get(photoId);

export function getPhotoSource(photoId) {
  return photoLoaders[photoId]();
}

export function isProLesson(lessonId) {
  return getModule(getLesson(lessonId)?.moduleId)?.isPro ?? false;
}
