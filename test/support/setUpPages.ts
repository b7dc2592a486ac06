import type {TestProject} from 'vitest/node';
import {buildSite, folderOfThisRun} from '../../dev/server/pages/buildSite';

declare module 'vitest' {
  interface ProvidedContext {
    pagesFolder: string;
  }
}

export default async function setUpPages(project: TestProject) {
  const folder = folderOfThisRun();
  await Promise.all([buildSite('preview', folder), buildSite('console', folder)]);
  project.provide('pagesFolder', folder);
}
