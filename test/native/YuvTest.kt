import app.deskreel.timelapse.Plane
import app.deskreel.timelapse.writeYuv420
import java.nio.ByteBuffer
import kotlin.concurrent.thread
import kotlin.math.abs
import kotlin.random.Random

// No limited-range sample has this value.
private const val UNTOUCHED: Byte = 0

private class Picture(val width: Int, val height: Int, colourAt: (x: Int, y: Int) -> Int) {
  val argb = IntArray(width * height) { colourAt(it % width, it / width) or (0xFF shl 24) }
}

/** Where one plane lies in a codec's memory. */
private class Place(val start: Int, val rowStride: Int, val pixelStride: Int) {
  fun offsets(width: Int, height: Int) =
    List(width * height) { start + it / width * rowStride + it % width * pixelStride }
}

private fun planar(stride: Int, rows: Int) = listOf(
  Place(0, stride, 1),
  Place(stride * rows, stride / 2, 1),
  Place(stride * rows * 5 / 4, stride / 2, 1),
)

private fun interleavedUv(stride: Int, rows: Int) =
  listOf(Place(0, stride, 1), Place(stride * rows, stride, 2), Place(stride * rows + 1, stride, 2))

private fun interleavedVu(stride: Int, rows: Int) =
  interleavedUv(stride, rows).let { (y, first, second) -> listOf(y, second, first) }

/** Our samples, all of Y, then U, then V. It checks that no other byte was written. */
private fun convert(picture: Picture, layout: List<Place>): List<Int> {
  val offsets = layout.mapIndexed { plane, place ->
    val shrink = if (plane == 0) 1 else 2
    place.offsets(picture.width / shrink, picture.height / shrink)
  }
  val memory = ByteArray(offsets.maxOf { it.last() } + 1) { UNTOUCHED }
  // As on a phone, each plane's buffer ends at its last sample, with no padding after it.
  val planes = layout.zip(offsets) { place, used ->
    val buffer = ByteBuffer.wrap(memory, place.start, used.last() + 1 - place.start).slice()
    Plane(buffer, place.rowStride, place.pixelStride)
  }
  writeYuv420(picture.width, picture.height, planes) { top, rows ->
    picture.argb.copyInto(rows, 0, top * picture.width, top * picture.width + rows.size)
  }

  val samples = offsets.flatten().map { memory[it].toInt() and 0xFF }
  check(memory.count { it != UNTOUCHED } == samples.size) { "Padding was written to" }
  return samples
}

private fun convertWithFfmpeg(picture: Picture): List<Int> {
  val input = "-f rawvideo -pix_fmt argb -s ${picture.width}x${picture.height} -i -"
  val scale = "scale=out_color_matrix=bt709:out_range=tv:flags=area+accurate_rnd"
  val command = "ffmpeg -v error $input -vf $scale -f rawvideo -pix_fmt yuv420p -"
  val ffmpeg = ProcessBuilder(command.split(" "))
    .redirectError(ProcessBuilder.Redirect.INHERIT)
    .start()
  val pixels = ByteBuffer.allocate(picture.argb.size * 4)
  pixels.asIntBuffer().put(picture.argb)
  thread { ffmpeg.outputStream.use { it.write(pixels.array()) } }
  return ffmpeg.inputStream.readBytes().map { it.toInt() and 0xFF }
}

fun main() {
  promise("gives black, white and the primaries their BT.709 values") {
    val published = mapOf(
      0x000000 to listOf(16, 128, 128),
      0xFFFFFF to listOf(235, 128, 128),
      0xFF0000 to listOf(63, 102, 240),
      0x00FF00 to listOf(173, 42, 26),
      0x0000FF to listOf(32, 240, 118),
    )
    for ((colour, yuv) in published) {
      val ours = convert(Picture(2, 2) { _, _ -> colour }, planar(2, 2)).takeLast(3)
      check(ours == yuv) { "${colour.toString(16)} gave $ours, not $yuv" }
    }
  }

  val random = Random(709)
  val layouts = mapOf("planar" to ::planar, "UV" to ::interleavedUv, "VU" to ::interleavedVu)
  for ((width, height) in listOf(1280 to 720, 720 to 1280)) {
    val noise = Picture(width, height) { _, _ -> random.nextInt() }
    val expected = convertWithFfmpeg(noise)
    for ((name, layout) in layouts) {
      for (padding in listOf(0, 48)) {
        promise("is within 1 of ffmpeg at ${width}x$height, $name, padded by $padding") {
          val ours = convert(noise, layout(width + padding, height + padding))
          check(ours.size == expected.size) { "ffmpeg gave ${expected.size} samples" }
          val worst = ours.indices.maxOf { abs(ours[it] - expected[it]) }
          check(worst <= 1) { "A sample is off by $worst" }
        }
      }
    }
  }
}
