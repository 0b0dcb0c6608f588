import * as THREE from 'three';

import type { Pose } from './phoneMotion';

export interface SceneView extends Pose {
  width: number;
  height: number;
  focalLengthMm: number;
}

const EYE_HEIGHT_METERS = 1.6;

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

/** Views that look the same have the same key. */
function getViewKey({ width, height, focalLengthMm, position, rotation }: SceneView): string {
  return [width, height, focalLengthMm, ...position, ...rotation].map((value) => Math.round(value * 10_000)).join();
}

/** Draws a sunlit colonnade. */
export class ColonnadeRenderer {
  private readonly renderer = new THREE.WebGLRenderer({ antialias: true, preserveDrawingBuffer: true });
  private readonly camera = Object.assign(new THREE.PerspectiveCamera(), { filmGauge: 36 });
  private readonly scene = createScene();
  private lastImage = { viewKey: '', jpegBase64: '' };
  private isDrawPending = false;
  private drawnViewKey = '';

  constructor() {
    Object.assign(this.renderer.shadowMap, { enabled: true, autoUpdate: false, needsUpdate: true });
  }

  /**
   * With `allowPreviousImage`, returns at once and leaves the new image for a later call. Waiting for software WebGL
   * blocks the app for 100 ms or more.
   */
  renderJpegBase64(view: SceneView, { allowPreviousImage }: { allowPreviousImage: boolean }): string {
    if (getViewKey(view) === this.lastImage.viewKey) return this.lastImage.jpegBase64;

    const canvas = this.renderer.domElement;
    const isResized = canvas.width !== view.width || canvas.height !== view.height;
    if (isResized) this.renderer.setSize(view.width, view.height);
    if (isResized || !allowPreviousImage) {
      this.drawView(view);
      this.encodeImage();
    } else if (!this.isDrawPending) {
      this.drawView(view);
      void this.encodeImageWhenDrawn();
    }
    return this.lastImage.jpegBase64;
  }

  private drawView(view: SceneView): void {
    this.camera.position.fromArray(view.position).y += EYE_HEIGHT_METERS;
    this.camera.quaternion.fromArray(view.rotation);
    this.camera.aspect = view.width / view.height;
    this.camera.setFocalLength(view.focalLengthMm);
    this.renderer.render(this.scene, this.camera);
    this.drawnViewKey = getViewKey(view);
  }

  private encodeImage(): void {
    const dataUri = this.renderer.domElement.toDataURL('image/jpeg', 0.85);
    this.lastImage = { viewKey: this.drawnViewKey, jpegBase64: dataUri.replace('data:image/jpeg;base64,', '') };
  }

  private async encodeImageWhenDrawn(): Promise<void> {
    this.isDrawPending = true;
    const gl = this.renderer.getContext() as WebGL2RenderingContext;
    const fence = gl.fenceSync(gl.SYNC_GPU_COMMANDS_COMPLETE, 0);
    gl.flush();
    while (fence && gl.getSyncParameter(fence, gl.SYNC_STATUS) === gl.UNSIGNALED) {
      await new Promise(requestAnimationFrame);
    }
    gl.deleteSync(fence);
    this.encodeImage();
    this.isDrawPending = false;
  }
}
