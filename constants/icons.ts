/** Line icons on a 24-unit grid. */
export const IconPaths = {
  home: 'M4 10.5 12 3.5l8 7V20h-5.5v-6h-5v6H4z',
  archive: 'M3.5 5h17v4h-17zM5.5 9v11h13V9M10 13h4',
  settings: 'M4 7.5h16M4 16.5h16M9 4.5v6M15 13.5v6',
  back: 'M15 5l-7 7 7 7',
  forward: 'M9 5l7 7-7 7',
  down: 'M6 9.5l6 6 6-6',
  close: 'M6 6l12 12M18 6 6 18',
  check: 'M5 12.5l4.5 4.5L19 7.5',
  pencil: 'M4 20l1-5L16 4l4 4L9 19zM13.5 6.5l4 4',
  paper: 'M4.5 4h15v16h-15zM8 8h8M8 12h3.5v4H8zM14.5 12H16M14.5 16H16',
  share: 'M12 15V3.5M8 7.5l4-4 4 4M5 12v8h14v-8',
  lock: 'M5.5 11h13v9h-13zM8.5 11V7.5a3.5 3.5 0 0 1 7 0V11',
  camera: 'M3.5 7.5h4L9 5h6l1.5 2.5h4V19h-17zM8.7 13a3.3 3.3 0 1 0 6.6 0 3.3 3.3 0 1 0-6.6 0',
  picture: 'M3.5 5h17v14h-17zM3.5 16l5-5 4.5 4.5 2.5-2.5 5 4.5M15.5 9h.5',
  calendar: 'M4 6h16v14H4zM4 10.5h16M8.5 3.5v4M15.5 3.5v4',
  copy: 'M9 9h11v11H9zM15 5.5V4H4v11h1.5',
  again: 'M19.5 12a7.5 7.5 0 1 1-2.4-5.5L19.5 9M19.5 4.5V9H15',
  bin: 'M4.5 7h15M9.5 7V4h5v3M6.5 7l1 13h9l1-13M10.5 11v5.5M13.5 11v5.5',
  people:
    'M6 8a3 3 0 1 0 6 0 3 3 0 1 0-6 0M3 19.5a6 5.5 0 0 1 12 0M15.5 5.2a3 3 0 0 1 0 5.6M17.5 14.5a5.5 5.5 0 0 1 3.5 5',
  document: 'M6 3.5h8l4.5 4.5v12.5H6zM13.5 3.5v5h5M9.5 13h5.5M9.5 16.5h5.5',
  qr: 'M4 4h6v6H4zM14 4h6v6h-6zM4 14h6v6H4zM14 17v-3h3M20 14v.5M17 17h3v3M14 20h2',
} as const;

export type IconName = keyof typeof IconPaths;
