export const backgrounds = {
  title: 'Background',
  styles: {
    dawn: 'Dawn Gradient',
    particles: 'Floating Particles',
    grid: 'Minimal Grid',
    circles: 'Dynamic Circles',
    starry: 'Starry',
    sundial: 'Sundial',
  },
};
