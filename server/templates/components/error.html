<p role="alert" class="notice tone-destructive"><span class="icon-[circle-alert] mt-0.5"></span>{{ error }}</p>
