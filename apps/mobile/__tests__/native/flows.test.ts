/** The screens for ordering and accounts. One file, since each file loads the whole app again. */
import "../flows/accounts";
import "../flows/history";
import "../flows/ordering";
import "../flows/places";
