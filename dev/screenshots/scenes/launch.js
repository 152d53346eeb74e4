export const scenes = [
  {name: 'launch-fresh-install', options: {data: 'fresh'}},
  {name: 'launch-sample-firm', options: {data: 'sample'}},
];
