import app.deskreel.timelapse.SignalBuffer
import kotlin.concurrent.thread

fun main() {
  promise("gives each signal once, in order, with the time at which it came") {
    var now = 5.0
    val buffer = SignalBuffer { now }
    buffer.record("lock", true)
    now = 65.0
    buffer.record("lock", false)
    now = 99.0

    val locked = mapOf("kind" to "lock", "on" to true, "at" to 5.0)
    val unlocked = mapOf("kind" to "lock", "on" to false, "at" to 65.0)
    check(buffer.take() == listOf(locked, unlocked))
    check(buffer.take().isEmpty())
  }

  promise("loses no signal when JavaScript takes them as they come") {
    val buffer = SignalBuffer { 0.0 }
    val phone = thread { repeat(100_000) { buffer.record("call", true) } }
    var taken = 0
    while (phone.isAlive) taken += buffer.take().size
    check(taken + buffer.take().size == 100_000)
  }
}
