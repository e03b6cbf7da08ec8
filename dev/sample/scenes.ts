import { encodeJpeg } from '@/dev/stand-ins/pictures';

import { SCENE_SIZE } from './seed';

// The top of the sky, the horizon, the mountains and the foreground.
const SCENES = [
  ['#F6B18B', '#FBE3BC', '#7A5C8E', '#4B3A66'],
  ['#8CC6EA', '#E2F0F8', '#4E8F6B', '#2F6B4F'],
  ['#BFE3DA', '#F4EFD4', '#3A9FB8', '#E8CF96'],
  ['#2C3566', '#D98C6A', '#2A2540', '#171528'],
  ['#F3C6D3', '#FDEFE6', '#B5677F', '#70405A'],
] as const;

/** Landscapes drawn in code, as JPEGs. */
export function drawScenes(): Promise<Uint8Array[]> {
  const { width, height } = SCENE_SIZE;
  return Promise.all(
    SCENES.map(([top, horizon, mountains, ground], index) => {
      const canvas = new OffscreenCanvas(width, height);
      const pen = canvas.getContext('2d')!;
      const fill = (style: string | CanvasGradient, outline: string) => {
        pen.fillStyle = style;
        pen.fill(new Path2D(outline));
      };
      const sky = pen.createLinearGradient(0, 0, 0, height * 0.7);
      sky.addColorStop(0, top);
      sky.addColorStop(1, horizon);
      fill(sky, 'M0 0H960V720H0Z');
      fill('#FFFFFFDD', `M${300 + index * 70} 240a70 70 0 1 0 0-1Z`);
      fill(mountains, 'M0 600L250 320L440 520L660 280L960 590V720H0Z');
      fill(ground, 'M0 640Q240 560 480 640T960 630V720H0Z');
      return encodeJpeg(canvas, 0.8);
    }),
  );
}
