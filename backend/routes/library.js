import { Router } from 'express';

export function createLibraryRouter() {
  return Router();
}
