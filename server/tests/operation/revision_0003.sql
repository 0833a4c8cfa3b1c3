-- A company's rows at revision 0003, from pg_dump --data-only --inserts.
INSERT INTO public.app_user VALUES
	('01a3039d-c951-7edd-bea5-c66c0d05e929', '2027-01-11 07:19:29.361966+00', 'admin', 'Admin', '', 'admin', 'active', '', NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('01a3039d-cabd-7f54-a026-463f234241ac', '2027-01-11 07:19:29.726022+00', 'user2', 'salesManager 2', '13800000002', 'sales', 'active', '', NULL, NULL, NULL, NULL, '01a3039d-c951-7edd-bea5-c66c0d05e929', NULL, NULL),
	('01a3039d-cb62-7be7-a8f5-c664a23d0ebc', '2027-01-11 07:19:29.890813+00', 'user5', 'salesperson 5', '13800000005', 'sales', 'active', '', NULL, NULL, NULL, NULL, '01a3039d-cabd-7f54-a026-463f234241ac', NULL, NULL),
	('01a22ecb-3930-7d47-a52d-351c744f9737', '2026-11-30 23:30:00.112895+00', 'user10', 'dealer 10', '13800000010', 'dealer', 'active', '', NULL, NULL, NULL, '01a22ecb-38cd-7e4e-b366-c219df954414', NULL, NULL, NULL);
INSERT INTO public.dealer VALUES
	('01a22ecb-38cd-7e4e-b366-c219df954414', '2026-11-30 23:30:00.013964+00', '华东机电', '91330100MA00000009', 'Shanghai', '', '', '{}', '01a3039d-cb62-7be7-a8f5-c664a23d0ebc', NULL, '2027-01-05 02:00:00.074267+00', 10000.00, 30, 20450.00, 450.00, NULL);
INSERT INTO public.product_line VALUES
	('01a3039d-cbcf-7e62-883d-403f2c0944af', '2027-01-11 07:19:29.999968+00', 'Drives', false);
INSERT INTO public.authorisation VALUES
	('01a22ecb-3903-7e4a-a177-33099c866a3c', '2026-11-30 23:30:00.06796+00', '01a22ecb-38cd-7e4e-b366-c219df954414', '01a3039d-cbcf-7e62-883d-403f2c0944af', 'Shanghai', '2099-12-31', NULL);
INSERT INTO public.process VALUES
	('01a2e393-210e-772f-aa8c-02f73ad5ec35', '2027-01-05 02:00:00.014514+00', 'overLimit', '01a2e393-2108-7ac4-b5ef-a927d09458b2', 'approved', '01a22ecb-38cd-7e4e-b366-c219df954414', '01a22ecb-3930-7d47-a52d-351c744f9737', '01a3039d-cb62-7be7-a8f5-c664a23d0ebc', true, '2027-01-05 02:00:00.074742+00', 'SO-202701-0003', 20000.00, '{"excess": "10450.00"}');
INSERT INTO public.sales_order VALUES
	('01a22ecb-39b9-706f-b7a9-2285f122c9ee', '2026-11-30 23:30:00.24909+00', 'SO-202612-0001', '01a22ecb-38cd-7e4e-b366-c219df954414', NULL, 'shipped', 1000.00, '88 Shenbin Road', '2026-12-01', '', '2026-11-30 23:30:00.250011+00', NULL, NULL, 1, '伺服电机', false),
	('01a22ecb-3b1f-7429-a2e9-8236c47d6f40', '2026-11-30 23:30:00.60732+00', 'SO-202612-0002', '01a22ecb-38cd-7e4e-b366-c219df954414', NULL, 'cancelled', 200.00, '88 Shenbin Road', '2026-12-01', '', '2026-11-30 23:30:00.608072+00', NULL, NULL, 1, '伺服电机', false),
	('01a2e393-2108-7ac4-b5ef-a927d09458b2', '2027-01-05 02:00:00.008729+00', 'SO-202701-0003', '01a22ecb-38cd-7e4e-b366-c219df954414', NULL, 'confirmed', 20000.00, '88 Shenbin Road', '2027-01-05', '', '2027-01-05 02:00:00.074267+00', '01a2e393-210e-772f-aa8c-02f73ad5ec35', NULL, 1, '伺服电机', false),
	('01a2e393-2181-7f37-9d06-103c20ef336e', '2027-01-05 02:00:00.13001+00', 'SO-202701-0004', '01a22ecb-38cd-7e4e-b366-c219df954414', NULL, 'draft', 300.00, '88 Shenbin Road', '2027-01-05', '', NULL, NULL, NULL, 1, '伺服电机', false);
INSERT INTO public.dealer_event VALUES
	('01a22ecb-38d4-72c1-91f7-f1b930751716', '2026-11-30 23:30:00.020238+00', '01a22ecb-38cd-7e4e-b366-c219df954414', 'created', '01a3039d-c951-7edd-bea5-c66c0d05e929', '', '', '{}'),
	('01a22ecb-3908-71c6-8dae-ea7dfbe710eb', '2026-11-30 23:30:00.072176+00', '01a22ecb-38cd-7e4e-b366-c219df954414', 'lineAuthorised', '01a3039d-c951-7edd-bea5-c66c0d05e929', 'Drives', '', '{"validTo": "2099-12-31"}');
INSERT INTO public.ledger_entry VALUES
	('01a22ecb-3a6d-7347-aa56-c2b686cb3a51', '2026-11-30 23:30:00.429263+00', '01a22ecb-38cd-7e4e-b366-c219df954414', 'invoice', 600.00, '2026-12-01', '2026-12-31', '01a22ecb-3a67-76bc-9345-4b43280babc1', 'INV-1', '', NULL, '01a3039d-c951-7edd-bea5-c66c0d05e929'),
	('01a22ecb-3aa4-77d3-baf7-3d0b78cd2a44', '2026-11-30 23:30:00.484532+00', '01a22ecb-38cd-7e4e-b366-c219df954414', 'receipt', -150.00, '2026-12-01', '2026-12-01', '01a22ecb-3aa4-7323-aa64-d5d768122a37', 'RC-2', '', NULL, '01a3039d-c951-7edd-bea5-c66c0d05e929'),
	('01a22ecb-3acb-74c1-b8f4-d5e610c9a853', '2026-11-30 23:30:00.523335+00', '01a22ecb-38cd-7e4e-b366-c219df954414', 'receipt', -70.00, '2026-12-01', '2026-12-01', '01a22ecb-3acb-70b9-a898-151ebbadba9c', 'RC-3', '', NULL, '01a3039d-c951-7edd-bea5-c66c0d05e929'),
	('01a22ecb-3af8-7537-803a-e4d484b556c9', '2026-11-30 23:30:00.568416+00', '01a22ecb-38cd-7e4e-b366-c219df954414', 'reversal', 70.00, '2026-12-01', '2026-12-01', '01a22ecb-3acb-70b9-a898-151ebbadba9c', 'RC-3', 'Bounced', '01a22ecb-3acb-74c1-b8f4-d5e610c9a853', '01a3039d-c951-7edd-bea5-c66c0d05e929');
INSERT INTO public.invoice VALUES
	('01a22ecb-3a67-76bc-9345-4b43280babc1', '2026-11-30 23:30:00.44819+00', '01a22ecb-38cd-7e4e-b366-c219df954414', 'INV-1', '2026-12-01', 600.00, '01a22ecb-3a6d-7347-aa56-c2b686cb3a51', '01a3039d-c951-7edd-bea5-c66c0d05e929', NULL, NULL, '', '2026-12-31', 0.1300, 69.03);
INSERT INTO public.shipment VALUES
	('01a22ecb-39f1-76c9-81c4-789dc42fa5e8', '2026-11-30 23:30:00.305484+00', 'SH-202612-0001', '01a22ecb-38cd-7e4e-b366-c219df954414', '01a22ecb-39b9-706f-b7a9-2285f122c9ee', 'SF Express', 'SF1400000001', 'inTransit', 600.00, NULL, NULL, '01a22ecb-3a67-76bc-9345-4b43280babc1', 'SO-202612-0001', 1, '伺服电机');
INSERT INTO public.invoice_shipment VALUES
	('01a22ecb-3a67-76bc-9345-4b43280babc1', '01a22ecb-39f1-76c9-81c4-789dc42fa5e8');
INSERT INTO public.logistics_event VALUES
	('01a22ecb-39fb-7e8b-b4d6-c54e2178e454', '2026-11-30 23:30:00.31598+00', '01a22ecb-39f1-76c9-81c4-789dc42fa5e8', 'shipped', '2026-11-30 23:30:00.316005+00', '', '', '01a3039d-c951-7edd-bea5-c66c0d05e929');
INSERT INTO public.message VALUES
	('01a22ecb-3a11-7d5c-bf83-cc871d869d24', '2026-11-30 23:30:00.337898+00', '01a22ecb-3930-7d47-a52d-351c744f9737', 'orderShipped', '{"amount": "600.00", "subject": "SO-202612-0001", "actorName": "Admin"}', 'shipment', '01a22ecb-39f1-76c9-81c4-789dc42fa5e8', false),
	('01a22ecb-3ab7-7c94-8342-6fa53ee4d14d', '2026-11-30 23:30:00.503856+00', '01a22ecb-3930-7d47-a52d-351c744f9737', 'receiptRecorded', '{"amount": "150.00", "subject": "RC-2", "actorName": "Admin"}', 'receipt', '01a22ecb-3aa4-7323-aa64-d5d768122a37', false),
	('01a22ecb-3ad8-7620-8078-352fbe026e5d', '2026-11-30 23:30:00.53645+00', '01a22ecb-3930-7d47-a52d-351c744f9737', 'receiptRecorded', '{"amount": "70.00", "subject": "RC-3", "actorName": "Admin"}', 'receipt', '01a22ecb-3acb-70b9-a898-151ebbadba9c', false),
	('01a22ecb-3b3b-7446-9185-fa6f80764542', '2026-11-30 23:30:00.635331+00', '01a22ecb-3930-7d47-a52d-351c744f9737', 'orderCancelled', '{"amount": "200.00", "subject": "SO-202612-0002", "actorName": "salesperson 5"}', 'order', '01a22ecb-3b1f-7429-a2e9-8236c47d6f40', false),
	('01a2e393-2157-7cc9-a029-a2d37334e6e4', '2027-01-05 02:00:00.087864+00', '01a22ecb-3930-7d47-a52d-351c744f9737', 'reviewApproved', '{"amount": "20000.00", "subject": "SO-202701-0003", "actorName": "salesperson 5", "dealerName": "华东机电", "processType": "overLimit"}', 'process', '01a2e393-210e-772f-aa8c-02f73ad5ec35', false),
	('01a2e393-211a-74fa-9464-82b2b43fb3dc', '2027-01-05 02:00:00.026374+00', '01a3039d-cb62-7be7-a8f5-c664a23d0ebc', 'reviewRequested', '{"amount": "20000.00", "subject": "SO-202701-0003", "actorName": "dealer 10", "dealerName": "华东机电", "processType": "overLimit"}', 'process', '01a2e393-210e-772f-aa8c-02f73ad5ec35', true);
INSERT INTO public.open_debt VALUES
	('01a22ecb-3a6d-7347-aa56-c2b686cb3a51', '01a22ecb-38cd-7e4e-b366-c219df954414', '2026-12-31', 450.00);
INSERT INTO public.order_event VALUES
	('01a22ecb-39b9-7b1b-b6ed-b8bcd6baaa5b', '2026-11-30 23:30:00.249738+00', '01a22ecb-39b9-706f-b7a9-2285f122c9ee', '01a22ecb-38cd-7e4e-b366-c219df954414', 'submitted', 'submitted', '01a22ecb-3930-7d47-a52d-351c744f9737', '', NULL),
	('01a22ecb-39ba-71c7-8c3a-5b15ea447f36', '2026-11-30 23:30:00.250147+00', '01a22ecb-39b9-706f-b7a9-2285f122c9ee', '01a22ecb-38cd-7e4e-b366-c219df954414', 'confirmed', 'confirmed', '01a22ecb-3930-7d47-a52d-351c744f9737', '', NULL),
	('01a22ecb-3a06-7a52-a7a2-83db2eb9cc6b', '2026-11-30 23:30:00.326718+00', '01a22ecb-39b9-706f-b7a9-2285f122c9ee', '01a22ecb-38cd-7e4e-b366-c219df954414', 'shipped', 'shipped', '01a3039d-c951-7edd-bea5-c66c0d05e929', 'SF Express SF1400000001', NULL),
	('01a22ecb-3a40-7c56-a6b9-23a026039413', '2026-11-30 23:30:00.384834+00', '01a22ecb-39b9-706f-b7a9-2285f122c9ee', '01a22ecb-38cd-7e4e-b366-c219df954414', 'remainderClosed', 'shipped', '01a3039d-cb62-7be7-a8f5-c664a23d0ebc', 'No longer needed', NULL),
	('01a22ecb-3b1f-7d50-af0f-db745dff7e55', '2026-11-30 23:30:00.607878+00', '01a22ecb-3b1f-7429-a2e9-8236c47d6f40', '01a22ecb-38cd-7e4e-b366-c219df954414', 'submitted', 'submitted', '01a22ecb-3930-7d47-a52d-351c744f9737', '', NULL),
	('01a22ecb-3b20-7375-a148-d4c56e8f940e', '2026-11-30 23:30:00.608258+00', '01a22ecb-3b1f-7429-a2e9-8236c47d6f40', '01a22ecb-38cd-7e4e-b366-c219df954414', 'confirmed', 'confirmed', '01a22ecb-3930-7d47-a52d-351c744f9737', '', NULL),
	('01a22ecb-3b3d-7d2f-a5ad-f9e70e714c4e', '2026-11-30 23:30:00.63788+00', '01a22ecb-3b1f-7429-a2e9-8236c47d6f40', '01a22ecb-38cd-7e4e-b366-c219df954414', 'cancelled', 'cancelled', '01a3039d-cb62-7be7-a8f5-c664a23d0ebc', 'Ordered twice', NULL),
	('01a2e393-2121-7a1d-ac7c-694f11927ded', '2027-01-05 02:00:00.033693+00', '01a2e393-2108-7ac4-b5ef-a927d09458b2', '01a22ecb-38cd-7e4e-b366-c219df954414', 'overLimitRequested', 'overLimitPending', '01a22ecb-3930-7d47-a52d-351c744f9737', '', '01a2e393-210e-772f-aa8c-02f73ad5ec35'),
	('01a2e393-214a-7789-97a0-48d3aab1067d', '2027-01-05 02:00:00.07453+00', '01a2e393-2108-7ac4-b5ef-a927d09458b2', '01a22ecb-38cd-7e4e-b366-c219df954414', 'confirmed', 'confirmed', '01a3039d-cb62-7be7-a8f5-c664a23d0ebc', '', '01a2e393-210e-772f-aa8c-02f73ad5ec35'),
	('01a2e393-2182-76b0-af0f-1697418611b3', '2027-01-05 02:00:00.130462+00', '01a2e393-2181-7f37-9d06-103c20ef336e', '01a22ecb-38cd-7e4e-b366-c219df954414', 'drafted', 'draft', '01a22ecb-3930-7d47-a52d-351c744f9737', '', NULL);
INSERT INTO public.product VALUES
	('01a22ecb-3987-7d1f-a0d3-e709019f244b', '2026-11-30 23:30:00.199882+00', 'P-13', '伺服电机', '01a3039d-cbcf-7e62-883d-403f2c0944af', 100.00, 'pcs', false);
INSERT INTO public.order_line VALUES
	('01a22ecb-39b9-706f-b7a9-2285f122c9ee', '01a22ecb-3987-7d1f-a0d3-e709019f244b', 0, 10, 100.00, 100.00, 'list', NULL, 1, 6, 0, 4, 0),
	('01a22ecb-3b1f-7429-a2e9-8236c47d6f40', '01a22ecb-3987-7d1f-a0d3-e709019f244b', 0, 2, 100.00, 100.00, 'list', NULL, 1, 0, 0, 0, 0),
	('01a2e393-2108-7ac4-b5ef-a927d09458b2', '01a22ecb-3987-7d1f-a0d3-e709019f244b', 0, 200, 100.00, 100.00, 'list', NULL, 1, 0, 0, 0, 0),
	('01a2e393-2181-7f37-9d06-103c20ef336e', '01a22ecb-3987-7d1f-a0d3-e709019f244b', 0, 3, 100.00, 100.00, 'list', NULL, 1, 0, 0, 0, 0);
INSERT INTO public.order_revision VALUES
	('01a2e393-211c-7eb8-b1a8-f24db8efbb84', '2027-01-05 02:00:00.02901+00', '01a2e393-2108-7ac4-b5ef-a927d09458b2', '01a22ecb-38cd-7e4e-b366-c219df954414', '01a2e393-210e-772f-aa8c-02f73ad5ec35', '[]', '[{"qty": 200, "unit": "pcs", "amount": "20000.00", "listPrice": "100.00", "productId": "01a22ecb-3987-7d1f-a0d3-e709019f244b", "unitPrice": "100.00", "minimumQty": 1, "priceSource": "list", "productCode": "P-13", "productName": "伺服电机", "priceRequestId": null}]', '');
INSERT INTO public.process_history VALUES
	('01a2e393-2114-7b13-b6a3-1a16002ff02b', '2027-01-05 02:00:00.020759+00', '01a2e393-210e-772f-aa8c-02f73ad5ec35', '01a22ecb-38cd-7e4e-b366-c219df954414', '01a22ecb-3930-7d47-a52d-351c744f9737', 'submit', '', '{}'),
	('01a2e393-214a-7e10-acbc-a51e277cae0f', '2027-01-05 02:00:00.074919+00', '01a2e393-210e-772f-aa8c-02f73ad5ec35', '01a22ecb-38cd-7e4e-b366-c219df954414', '01a3039d-cb62-7be7-a8f5-c664a23d0ebc', 'approve', '', '{"excess": "10450.00"}');
INSERT INTO public.receipt VALUES
	('01a22ecb-3aa4-7323-aa64-d5d768122a37', '2026-11-30 23:30:00.495531+00', '01a22ecb-38cd-7e4e-b366-c219df954414', 'RC-2', '2026-12-01', 150.00, '01a22ecb-3aa4-77d3-baf7-3d0b78cd2a44', '01a3039d-c951-7edd-bea5-c66c0d05e929', NULL, NULL, '', 'bankTransfer'),
	('01a22ecb-3acb-70b9-a898-151ebbadba9c', '2026-11-30 23:30:00.531339+00', '01a22ecb-38cd-7e4e-b366-c219df954414', 'RC-3', '2026-12-01', 70.00, '01a22ecb-3acb-74c1-b8f4-d5e610c9a853', '01a3039d-c951-7edd-bea5-c66c0d05e929', '2026-11-30 23:30:00.576218+00', '01a3039d-c951-7edd-bea5-c66c0d05e929', 'Bounced', 'bankTransfer');
INSERT INTO public.role VALUES
	('01a3039d-c951-79a6-85b5-fbaf9f934f01', '2027-01-11 07:19:29.361681+00', 'Administrator', '{*}'),
	('01a3039d-ca9b-759a-9cb6-3803f5449380', '2027-01-11 07:19:29.691433+00', 'Role 3', '{application.review,authorisation.manage,contract.read,contract.request,customer.manage,customer.read,customer.register,dealer.manage,dealer.read,dealer.transfer,dept.viewAll,finance.read,order.cancel,order.close,order.read,price.read,price.request,price.revoke,process.review,return.read,return.request,shipment.read,terms.request}'),
	('01a3039d-cb4e-7c66-aa54-f8ac2f474f55', '2027-01-11 07:19:29.870847+00', 'Role 6', '{application.review,authorisation.manage,contract.read,contract.request,customer.manage,customer.read,customer.register,dealer.manage,dealer.read,finance.read,order.cancel,order.close,order.read,price.read,price.request,process.review,return.read,return.request,shipment.read,terms.request}'),
	('01a22ecb-391d-7821-acac-5408018f7b1a', '2026-11-30 23:30:00.093573+00', 'Role 11', '{customer.manage,customer.read,customer.register,dealer.read,finance.read,order.change,order.create,order.read,price.read,price.request,return.read,return.request,shipment.confirm,shipment.read,statement.confirm}');
INSERT INTO public.shipment_line VALUES
	('01a22ecb-39f1-76c9-81c4-789dc42fa5e8', '01a22ecb-3987-7d1f-a0d3-e709019f244b', 0, 6, 100.00);
INSERT INTO public.user_role VALUES
	('01a3039d-c951-7edd-bea5-c66c0d05e929', '01a3039d-c951-79a6-85b5-fbaf9f934f01'),
	('01a3039d-cabd-7f54-a026-463f234241ac', '01a3039d-ca9b-759a-9cb6-3803f5449380'),
	('01a3039d-cb62-7be7-a8f5-c664a23d0ebc', '01a3039d-cb4e-7c66-aa54-f8ac2f474f55'),
	('01a22ecb-3930-7d47-a52d-351c744f9737', '01a22ecb-391d-7821-acac-5408018f7b1a');
