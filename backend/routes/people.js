import { Router } from 'express';

export function createPeopleRouter() {
  return Router();
}
