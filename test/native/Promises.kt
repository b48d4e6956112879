/** Runs one test. A failed `check` ends the run with its message. */
fun promise(name: String, test: () -> Unit) {
  test()
  println("ok: $name")
}
