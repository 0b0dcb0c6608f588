import * as THREE from 'three';

import type { Pose } from './phoneMotion';

export interface SceneView extends Pose {
  width: number;
  height: number;
  focalLengthMm: number;
}

const EYE_HEIGHT_METERS = 1.6;
const MAX_RENDER_DUTY_CYCLE = 0.3;
const MAX_FRAME_INTERVAL_MS = 1500;

function createSky(): THREE.Texture {
  const texture = new THREE.DataTexture(new Uint8Array([226, 214, 190, 255, 104, 152, 194, 255]), 1, 2);
  return Object.assign(texture, { colorSpace: THREE.SRGBColorSpace, magFilter: THREE.LinearFilter, needsUpdate: true });
}

function createScene(): THREE.Scene {
  const scene = new THREE.Scene();
  const stone = new THREE.MeshLambertMaterial({ color: '#dfc9aa' });
  const gold = new THREE.MeshPhongMaterial({ color: '#d9a032', specular: '#ffe9b0', shininess: 40 });
  const lacquer = new THREE.MeshPhongMaterial({ color: '#b8341a', specular: '#b09080', shininess: 70 });

  function addMesh(geometry: THREE.BufferGeometry, material: THREE.Material, x: number, y: number, z: number): void {
    const mesh = Object.assign(new THREE.Mesh(geometry, material), {
      castShadow: true,
      receiveShadow: material instanceof THREE.MeshLambertMaterial,
    });
    mesh.position.set(x, y, z);
    scene.add(mesh);
  }

  addMesh(new THREE.BoxGeometry(300, 0.2, 300), new THREE.MeshLambertMaterial({ color: '#ab9a8c' }), 0, -0.1, 0);
  for (let z = 7; z >= -23; z -= 3) {
    addMesh(new THREE.BoxGeometry(5.8, 0.45, 0.7), stone, 0, 4.02, z);
    for (const x of [-2.5, 2.5]) {
      addMesh(new THREE.BoxGeometry(0.55, 3.8, 0.55), stone, x, 1.9, z);
      addMesh(new THREE.BoxGeometry(0.8, 0.3, 0.8), stone, x, 0.15, z);
    }
  }
  addMesh(new THREE.BoxGeometry(2.6, 0.18, 2.2), stone, 0, 0.09, -9.5);
  addMesh(new THREE.BoxGeometry(1.7, 0.22, 1.3), stone, 0, 0.29, -9.5);
  addMesh(new THREE.TorusGeometry(1.13, 0.07, 10, 56), gold, 0, EYE_HEIGHT_METERS, -9.5);
  addMesh(new THREE.SphereGeometry(0.48, 32, 20), lacquer, 0, EYE_HEIGHT_METERS, -9.5);

  const sun = Object.assign(new THREE.DirectionalLight('#ffeccc', 3.1), { castShadow: true });
  sun.position.set(-22, 15, 11);
  sun.shadow.mapSize.set(2048, 2048);
  sun.shadow.normalBias = 0.03;
  Object.assign(sun.shadow.camera, { left: -24, right: 12, top: 12, bottom: -6, far: 70 });
  scene.add(sun, new THREE.HemisphereLight('#dfe2f5', '#d09a68', 1.5));
  scene.background = createSky();
  return scene;
}

/** Draws a sunlit colonnade. Reuses the last image when it can, because WebGL may run in software. */
export class ColonnadeRenderer {
  private readonly renderer = new THREE.WebGLRenderer({ antialias: true });
  private readonly camera = Object.assign(new THREE.PerspectiveCamera(), { filmGauge: 36 });
  private readonly scene = createScene();
  private lastImage = { viewKey: '', jpegBase64: '', reuseUntilMs: 0 };

  constructor() {
    Object.assign(this.renderer.shadowMap, { enabled: true, autoUpdate: false, needsUpdate: true });
  }

  renderJpegBase64(view: SceneView, { canSkipFrame }: { canSkipFrame: boolean }): string {
    const startMs = performance.now();
    const { width, height, focalLengthMm, position, rotation } = view;
    const viewKey = [width, height, focalLengthMm, ...position, ...rotation].map((n) => Math.round(n * 1000)).join();
    const canReuseImage = viewKey === this.lastImage.viewKey || (canSkipFrame && startMs < this.lastImage.reuseUntilMs);
    const canvas = this.renderer.domElement;
    if (canvas.width !== width || canvas.height !== height) this.renderer.setSize(width, height);
    else if (canReuseImage) return this.lastImage.jpegBase64;

    this.camera.position.fromArray(position).y += EYE_HEIGHT_METERS;
    this.camera.quaternion.fromArray(rotation);
    this.camera.aspect = width / height;
    this.camera.setFocalLength(focalLengthMm);
    this.renderer.render(this.scene, this.camera);
    const jpegBase64 = canvas.toDataURL('image/jpeg', 0.85).replace('data:image/jpeg;base64,', '');
    const intervalMs = Math.min((performance.now() - startMs) / MAX_RENDER_DUTY_CYCLE, MAX_FRAME_INTERVAL_MS);
    this.lastImage = { viewKey, jpegBase64, reuseUntilMs: startMs + intervalMs };
    return jpegBase64;
  }
}
