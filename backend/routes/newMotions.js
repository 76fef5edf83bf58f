import { Router } from 'express';

export function createNewMotionRouter() {
  return Router();
}
