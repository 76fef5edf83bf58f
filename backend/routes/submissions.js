import { Router } from 'express';

export function createSubmissionRouter() {
  return Router();
}
