export class MemoryFiles {}
