import { Router } from 'express';

export function createListRouter() {
  return Router();
}
