"""Builds a sunlit colonnade in a new scene: blender --python scripts/build_demo_scene.py"""

import math
from collections.abc import Sequence
from itertools import pairwise

import bmesh
import bpy
from mathutils import Matrix, Vector, noise

Color = tuple[float, float, float]
Point = tuple[float, float, float]
# (radius, height) pairs of a surface of revolution.
Profile = Sequence[tuple[float, float]]

EYE_HEIGHT_METERS = 1.5
HERO_DISTANCE_METERS = 5.0
HERO_RADIUS_METERS = 0.4
RING_RADIUS_METERS = 0.78
AISLE_HALF_WIDTH_METERS = 2.3
COLUMN_HEIGHT_METERS = 2.3
BAY_LENGTH_METERS = 2.6
BAY_COUNT = 11

Z_AXIS_TO_CAMERA = Matrix.Rotation(math.pi / 2, 4, "X")
COLUMN_BASE = [(0.36, 0), (0.36, 0.12), (0.3, 0.12), (0.32, 0.15), (0.32, 0.18), (0.29, 0.21), (0.24, 0.23)]
COLUMN_SHAFT = [(0.24, 0.3), (0.2, 1.98), (0.23, 1.99), (0.23, 2.03)]
COLUMN_CAPITAL = [(0.2, 2.04), (0.24, 2.12), (0.34, 2.2), (0.34, COLUMN_HEIGHT_METERS), (0, COLUMN_HEIGHT_METERS)]
PEDESTAL_STEPS = [(1.1, 0), (1.1, 0.16), (0.8, 0.16), (0.8, 0.32)]
PEDESTAL_DRUM = [(0.42, 0.32), (0.38, 0.6), (0.46, 0.6), (0.46, 0.68), (0, 0.68)]


def create_material(name: str, color: Color, roughness: float = 0.8, metallic: float = 0) -> bpy.types.Material:
    material = bpy.data.materials.new(name)
    material.diffuse_color = (*color, 1)
    material.use_nodes = True
    inputs = material.node_tree.nodes["Principled BSDF"].inputs
    inputs["Base Color"].default_value = material.diffuse_color
    inputs["Roughness"].default_value = roughness
    inputs["Metallic"].default_value = metallic
    return material


def create_mesh(name: str, geometry: bmesh.types.BMesh, material: bpy.types.Material) -> bpy.types.Mesh:
    """Shade smoothly, except across edges that are sharper than 40 degrees."""
    sharp_edges = [edge for edge in geometry.edges if edge.calc_face_angle(0) > math.radians(40)]
    bmesh.ops.split_edges(geometry, edges=sharp_edges)
    for face in geometry.faces:
        face.smooth = True
    mesh = bpy.data.meshes.new(name)
    geometry.to_mesh(mesh)
    mesh.materials.append(material)
    return mesh


def revolve_profile(
    name: str, profile: Profile, material: bpy.types.Material, step_count: int, angle: float = math.tau
) -> bpy.types.Mesh:
    geometry = bmesh.new()
    vertices = [geometry.verts.new((radius, 0, height)) for radius, height in profile]
    edges = [geometry.edges.new(pair) for pair in pairwise(vertices)]
    bmesh.ops.spin(geometry, geom=vertices + edges, axis=(0, 0, 1), angle=angle, steps=step_count)
    bmesh.ops.remove_doubles(geometry, verts=geometry.verts, dist=1e-4)
    bmesh.ops.recalc_face_normals(geometry, faces=geometry.faces)
    return create_mesh(name, geometry, material)


def compute_arc(center_radius: float, radius: float, sweep_angle: float, step_count: int) -> Profile:
    angles = (sweep_angle * index / step_count for index in range(step_count + 1))
    return [(center_radius + radius * math.sin(angle), -radius * math.cos(angle)) for angle in angles]


def add_object(scene: bpy.types.Scene, data: bpy.types.ID, location: Point = (0, 0, 0)) -> bpy.types.Object:
    scene_object = bpy.data.objects.new(data.name, data)
    scene_object.location = location
    scene.collection.objects.link(scene_object)
    return scene_object


def add_colonnade(scene: bpy.types.Scene, stone: bpy.types.Material) -> None:
    column = revolve_profile("Column", COLUMN_BASE + COLUMN_SHAFT + COLUMN_CAPITAL, stone, step_count=20)
    inner, outer = AISLE_HALF_WIDTH_METERS - 0.22, AISLE_HALF_WIDTH_METERS + 0.22
    arch_profile = [(inner, -0.22), (outer, -0.22), (outer, 0.22), (inner, 0.22), (inner, -0.22)]
    arch = revolve_profile("Arch", arch_profile, stone, step_count=32, angle=math.pi)
    arch.transform(Z_AXIS_TO_CAMERA)
    for bay_index in range(BAY_COUNT):
        y = bay_index * BAY_LENGTH_METERS
        add_object(scene, arch, (0, y, COLUMN_HEIGHT_METERS))
        for side in (-1, 1):
            add_object(scene, column, (side * AISLE_HALF_WIDTH_METERS, y, 0))


def add_hero(scene: bpy.types.Scene, stone: bpy.types.Material) -> None:
    lacquer = create_material("Red Lacquer", (0.6, 0.025, 0.012), roughness=0.18)
    gold = create_material("Gold", (1.0, 0.6, 0.16), roughness=0.4, metallic=1)
    sphere = revolve_profile("Hero", compute_arc(0, HERO_RADIUS_METERS, math.pi, 24), lacquer, step_count=48)
    ring = revolve_profile("Ring", compute_arc(RING_RADIUS_METERS, 0.055, math.tau, 12), gold, step_count=72)
    y = HERO_DISTANCE_METERS + HERO_RADIUS_METERS
    for mesh in (sphere, ring):
        # This turns a pole to the camera, so that a vertex lies exactly at HERO_DISTANCE_METERS.
        mesh.transform(Z_AXIS_TO_CAMERA)
        add_object(scene, mesh, (0, y, EYE_HEIGHT_METERS))
    add_object(scene, revolve_profile("Pedestal", PEDESTAL_STEPS + PEDESTAL_DRUM, stone, step_count=48), (0, y, 0))


def add_terrace(scene: bpy.types.Scene) -> None:
    geometry = bmesh.new()
    transform = Matrix.Translation((0, 12, 0)) @ Matrix.Diagonal((4, 16, 1, 1))
    bmesh.ops.create_grid(geometry, x_segments=10, y_segments=40, size=1, matrix=transform)
    for index, face in enumerate(geometry.faces):
        face.material_index = (index + index // 10) % 2
    terrace = create_mesh("Terrace", geometry, create_material("Light Tile", (0.74, 0.56, 0.4)))
    terrace.materials.append(create_material("Dark Tile", (0.44, 0.22, 0.13)))
    add_object(scene, terrace)


def add_dunes(scene: bpy.types.Scene) -> None:
    geometry = bmesh.new()
    bmesh.ops.create_grid(geometry, x_segments=64, y_segments=64, size=160)
    for vertex in geometry.verts:
        amplitude_meters = max(0, vertex.co.length - 32) * 0.07
        vertex.co.z = amplitude_meters * (0.5 + noise.noise(vertex.co / 28)) - 0.1
    add_object(scene, create_mesh("Dunes", geometry, create_material("Sand", (0.6, 0.3, 0.12))))


def add_daylight(scene: bpy.types.Scene) -> None:
    sun = bpy.data.lights.new("Sun", "SUN")
    sun.color = (1.0, 0.68, 0.4)
    sun.energy = 5.5
    sun.shadow_cascade_max_distance = 32
    add_object(scene, sun).rotation_euler = Vector((-1, -0.3, 0.42)).to_track_quat("Z", "Y").to_euler()

    scene.world = bpy.data.worlds.new("Sky")
    scene.world.use_nodes = True
    nodes, links = scene.world.node_tree.nodes, scene.world.node_tree.links
    direction = nodes.new("ShaderNodeSeparateXYZ")
    gradient = nodes.new("ShaderNodeValToRGB")
    links.new(nodes.new("ShaderNodeTexCoord").outputs["Generated"], direction.inputs[0])
    links.new(direction.outputs["Z"], gradient.inputs[0])
    links.new(gradient.outputs["Color"], nodes["Background"].inputs["Color"])
    stops = gradient.color_ramp.elements
    # The first stop covers the lower hemisphere and stands in for light that bounces off the sand.
    stops[0].color = (0.16, 0.075, 0.035, 1)
    stops[1].color = (0.14, 0.13, 0.22, 1)
    for height, color in ((0.005, (1.1, 0.6, 0.3)), (0.08, (0.24, 0.38, 0.5)), (0.24, (0.04, 0.14, 0.36))):
        stops.new(height).color = (*color, 1)


def build_scene(shading_type: str = "RENDERED") -> None:
    """Show the scene through its camera. Without a GPU, only shading_type="SOLID" is fast enough to operate."""
    window = bpy.context.window_manager.windows[0]
    window.scene = scene = bpy.data.scenes.new("Colonnade")
    stone = create_material("Sandstone", (0.72, 0.52, 0.34))
    add_colonnade(scene, stone)
    add_hero(scene, stone)
    add_terrace(scene)
    add_dunes(scene)
    add_daylight(scene)

    scene.camera = add_object(scene, bpy.data.cameras.new("Hero Cam"), (0, 0, EYE_HEIGHT_METERS))
    scene.camera.rotation_euler = (math.pi / 2, 0, 0)
    scene.camera.data.lens = 35
    scene.camera.data.dof.focus_distance = 12
    scene.view_settings.view_transform = "Filmic"
    scene.view_settings.look = "High Contrast"
    scene.view_settings.exposure = 0.25
    # EEVEE renders all viewport samples for each preview frame.
    scene.eevee.taa_samples = 4
    for area in window.screen.areas:
        if area.type == "VIEW_3D":
            area.spaces.active.shading.type = shading_type
            area.spaces.active.region_3d.view_perspective = "CAMERA"


if __name__ == "__main__":
    build_scene()
